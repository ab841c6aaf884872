/** The phone's own screen lock: its passcode or biometrics. */
export interface DeviceAuthentication {
  isEnrolled(): Promise<boolean>;
  /** Shows the system prompt. Resolves to false when it fails or is cancelled. */
  authenticate(promptMessage: string): Promise<boolean>;
}
