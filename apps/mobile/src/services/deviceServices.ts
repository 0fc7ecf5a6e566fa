import type { IsoWeekday } from "@two-skies/core";

export type Clock = {
  getEpochMs: () => number;
  /** The device's current IANA time zone. */
  getTimeZone: () => string;
};

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
};

export type RandomSource = {
  createId: () => string;
  /** From 0 up to but excluding 1. */
  getFraction: () => number;
};

export type DeviceLocale = {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  firstDayOfWeek: IsoWeekday;
  /** Null leaves the choice to the language and region. */
  uses24HourClock: boolean | null;
};

export type Lifecycle = {
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
};

export type Network = { isOffline: () => Promise<boolean> };

export type Printer = {
  /** Opens the print dialog. `width` and `height` are the page size in points. Cancelling is not an error. */
  printHtml: (document: { html: string; width: number; height: number }) => Promise<void>;
};

export type CrashReporter = {
  start: () => void;
  stop: () => void;
  /** Does nothing while stopped. */
  captureError: (error: unknown) => void;
};
