import type { IsoWeekday } from "@two-skies/core";
import type { DeviceLocale, Printer } from "@/services/deviceServices";
import type { SoundName } from "@/services/feedbackServices";
import type { Services } from "@/services/Services";
import { BrowserDateTimeInput } from "./BrowserDateTimeInput";

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

// In a browser expo-localization does not report the first day of the week.
function getBrowserLocale(): DeviceLocale {
  const locale: LocaleWithWeekInfo = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return {
    languageTags: [...navigator.languages],
    firstDayOfWeek: (locale.getWeekInfo?.().firstDay ?? 1) as IsoWeekday,
    uses24HourClock: null,
  };
}

// In a browser expo-print ignores `html` and prints the app itself.
const browserPrinter: Printer = {
  async printHtml({ html }) {
    document.getElementById("print-frame")?.remove();
    const frame = Object.assign(document.createElement("iframe"), { id: "print-frame", hidden: true, srcdoc: html });
    frame.addEventListener("load", () => frame.contentWindow?.print());
    document.body.append(frame);
  },
};

export function withBrowserStandIns<HostServices extends Pick<Services, "soundPlayer">>(
  services: HostServices,
): HostServices {
  // A browser refuses to play a sound before the first interaction.
  function playSound(name: SoundName): void {
    if (navigator.userActivation.hasBeenActive) services.soundPlayer.playSound(name);
  }

  return {
    ...services,
    getDeviceLocale: getBrowserLocale,
    soundPlayer: { ...services.soundPlayer, playSound },
    printer: browserPrinter,
    DateTimeInput: BrowserDateTimeInput,
  };
}
