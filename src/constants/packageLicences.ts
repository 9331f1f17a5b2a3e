export type PackageLicence = {
  name: string;
  /** An SPDX expression. */
  licence: string;
  /** Empty when the package ships no licence file. */
  text: string;
};

/** Uses `require`, because an import would load the file at start-up. */
export function loadPackageLicences(): PackageLicence[] {
  return require('../../assets/generated/licences.json') as PackageLicence[];
}
