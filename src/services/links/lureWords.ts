export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Words that scam hosts add to a brand's name. No language spells these with an accent. */
export const ENGLISH_LURE_WORDS = splitWords(`
  account airdrop billing bridge claim customs delivery giveaway helpdesk locked login logon
  network parcel password payment recovery redeliver refund reschedule restore secure
  security shipment signin staking suspend swap token tracking unlock unpaid update verify wallet
`);

/** More such words, of several languages, without their accents. */
const OTHER_LURE_WORDS = splitWords(`
  acceso accesso acesso actualizar alert alerta amende anmelden antifraude atualizacao
  authentication authentification authorise authorize bloqueo cadastro cancel clientes colis confirm
  connexion consegna cuenta deregister desbloqueio dogrulama dostawa entrega erstattung findmy giris
  inloggen kargo konto kyc livraison logowanie messagerie missed pacco package paczka paiement paket
  pakket paquete payee platnosc rastreio rebate recover redelivery reembolso remboursement resgate
  rimborso securise securite seguranca seguridad sicherheit sicurezza soporte suivi support validate
  validation verifica verificacion verificar verificatie verification verifikasi verifizierung
  violation weryfikacja www
`);

/** These also occur inside ordinary words, such as `author`, `coffee` and `soundtrack`. */
const STANDALONE_LURE_WORDS = splitWords(`
  auth compte device fee find help id lost reset sso taxa toll track zoll
`);

/** Longer words come first, so that `recovery` is not matched as `recover`. */
export const LURE_WORD_PATTERN = new RegExp(
  [...ENGLISH_LURE_WORDS, ...OTHER_LURE_WORDS]
    .sort((first, second) => second.length - first.length)
    .concat(`(?<![a-z])(?:${STANDALONE_LURE_WORDS.join('|')})(?![a-z])`)
    .join('|'),
);

/**
 * Stems of words for subscriptions, bills and prizes. They count only beside a distinctive name,
 * because ordinary businesses join them to dictionary words, as in `visa-renewal`.
 */
export const WEAK_LURE_WORD_PATTERN = new RegExp(
  splitWords(`
    appeal deactivat expir fatura invoice membership notif overdue penalty postage prize reactivat
    renew(?!able) renouvel restrict subscription
  `).join('|'),
);
