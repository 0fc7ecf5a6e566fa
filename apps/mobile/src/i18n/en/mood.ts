export const mood = {
  title: "How do you feel today?",
  note: "Every feeling is okay.",
  rewardTitle: "Thank you!",
  names: {
    great: "Great",
    happy: "Happy",
    okay: "Okay",
    sad: "Sad",
    angry: "Angry",
  },
  replies: {
    great: "Hooray! What a wonderful feeling!",
    happy: "How lovely! Your smile brightens the day.",
    okay: "Okay is just fine. It’s nice to see you.",
    sad: "It’s okay to feel sad. You can ask for a hug.",
    angry: "It’s okay to feel angry. Let’s take a big, slow breath.",
  },
  speech: {
    pick: "How do you feel today? Great, happy, okay, sad or angry? Tap a face. Every feeling is okay.",
    change: "Today you picked: {{mood}}. If you feel different now, tap another face.",
  },
} as const;
