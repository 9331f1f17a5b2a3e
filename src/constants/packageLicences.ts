export type PackageLicence = {
  name: string;
  /** An SPDX expression. */
  licence: string;
  /** Empty when the package ships no licence file. */
  text: string;
};

export function loadPackageLicences(): PackageLicence[] {
  return require('../../assets/generated/licences.json') as PackageLicence[];
}
