/** The phone's saved contacts. */
export interface ContactDirectory {
  /** `sender` is as the carrier delivered it. Rejects when the contacts cannot be read. */
  hasContact(sender: string): Promise<boolean>;
}
