export const SIGN_IN_CODE_LENGTH = 6;
