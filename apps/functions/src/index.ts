import { initializeApp } from "firebase-admin/app";

initializeApp();

export { deleteAccount } from "./accounts/deleteAccount";
export { requestCode } from "./accounts/requestCode";
export { verifyCode } from "./accounts/verifyCode";
export { getBackup } from "./backups/getBackup";
export { putBackup } from "./backups/putBackup";
