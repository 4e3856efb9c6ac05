export type LocalReminder = {
  id: string;
  /** An ISO instant in the future. */
  at: string;
  title: string;
  body: string;
  /** Names what a tap should open. */
  link: string;
  petId: string | null;
};

type ScheduleOptions = {
  /** Dismisses every delivered notification. */
  withdrawShown?: boolean;
  /** Dismisses the delivered notifications whose `petId` is listed. */
  withdrawPetIds?: string[];
};

export type ReceivedPush = { link: string; tapped: boolean };

export type PushPermission = 'granted' | 'refused' | 'unasked';

/** How reminders leave the app. With none handed in, they show in the app alone. */
export interface PushGateway {
  /**
   * Finds out whether notifications are allowed, asking the member only if `ask` is set. If they
   * are, it passes this device's token to `saveToken`, which calls `POST /devices`.
   */
  register(options: {
    ask: boolean;
    saveToken: (device: { token: string; platform: string }) => Promise<void>;
  }): Promise<PushPermission>;
  /** Returns a function that stops listening. */
  onReceive(listener: (push: ReceivedPush) => void): () => void;
  /** Replaces every scheduled notification with `reminders`. */
  scheduleLocal(reminders: LocalReminder[], options?: ScheduleOptions): Promise<void>;
}
