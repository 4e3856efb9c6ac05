export const HelpScreen = (): null => null;
export const SignedOutHelpScreen = (): null => null;
