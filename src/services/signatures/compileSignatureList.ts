import { packDomains } from './domainLookup';
import type { Signature, SignatureList, SignatureUpdate } from '../../ports/signatures';

/** Of two signatures with the same kind and value, the more severe one stays, or else the first. */
function removeDuplicates(items: Signature[]): Signature[] {
  const signaturesById = new Map<string, Signature>();
  for (const item of items) {
    const id = `${item.kind}:${item.value}`;
    if (item.severity > (signaturesById.get(id)?.severity ?? 0)) {
      signaturesById.set(id, item);
    }
  }
  return [...signaturesById.values()];
}

export function compileSignatureList({ version, items }: SignatureUpdate): SignatureList {
  const signatures = removeDuplicates(items);
  const domains = signatures.filter(({ kind }) => kind === 'domain');
  const phishingDomains = domains.filter(({ category }) => category === 'phishing');
  const spywareDomains = domains.filter(({ category }) => category !== 'phishing');
  return {
    listVersion: version,
    entryCount: signatures.length,
    signatures: signatures.filter(({ kind }) => kind !== 'domain'),
    phishingDomains: packDomains(phishingDomains.map(({ value }) => value)),
    spywareDomains: packDomains(spywareDomains.map(({ value }) => value)),
  };
}
