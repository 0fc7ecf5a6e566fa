rules_version = '2';

// Clients have no direct access. Only the Cloud Functions read and write, through the Admin SDK, which is not subject
// to these rules. A backup's owner writes it with putBackup, which takes the document id from the ID token.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
