export interface DeviceLocale {
  /** Returns ISO 639 codes such as `hi`, most preferred first. */
  getLanguageCodes(): string[];
}
