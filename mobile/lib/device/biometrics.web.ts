export const hasBiometrics = async (): Promise<boolean> => false;
export const askBiometrics = async (): Promise<boolean> => false;
