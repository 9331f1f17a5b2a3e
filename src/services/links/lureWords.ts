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
  acceso accesso acesso actualizar alert alerta amende anmelden antifraude atualizacao auth
  authentication bloqueo cadastro cancel clientes colis confirm connexion consegna cuenta
  desbloqueio dogrulama dostawa entrega erstattung giris inloggen kargo konto kyc livraison
  logowanie missed pacco package paczka paket pakket paquete payee platnosc rastreio rebate
  redelivery reembolso remboursement resgate rimborso securise securite seguranca
  seguridad sicherheit sicurezza suivi support taxa track validate validation verifica
  verificacion verificar verificatie verification verifikasi verifizierung weryfikacja zoll
`);

/** Longer words come first, so that `tracking` is not matched as `track`. */
export const LURE_WORD_PATTERN = new RegExp(
  [...ENGLISH_LURE_WORDS, ...OTHER_LURE_WORDS]
    .sort((first, second) => second.length - first.length)
    .join('|'),
);
