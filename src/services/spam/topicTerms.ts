/**
 * Terms of one or two words, by topic, in English, Hindi, Hinglish and some other languages. A plus
 * sign joins two words. Terms match by stem, so "suspended" also matches "suspension".
 */
export const TOPIC_TERMS = {
  link: '_link',
  phone: '_phone _email whatsapp telegram व्हाट्सएप',
  money: '_money cash money pounds dollars rupees lakh crore million paise लाख पैसे रुपये',
  action: `click tap visit follow link download login log+in sign+in goto clique cliquez klik klicken
    ingrese acesse clicca क्लिक लिंक`,
  contact: `call dial contact reply txt text sms ring llame appelez ligue hubungi कॉल संपर्क`,
  urgency: `urgent immediately asap hurry expire expiring final+notice last+chance act+now to+avoid
    limited+time right+away midnight turant jaldi sofort ahora agora subito segera तुरंत जल्दी`,
  account: `account acct a+c card bank banking wallet sim membership subscription netbanking apple+id
    electricity cuenta tarjeta compte carte konto conta conto rekening bankpas akun khata खाता बैंक
    बिजली`,
  threat: `suspended be+block blocked locked disabled deactivated restricted limited frozen
    be+terminated disconnected compromised banned on+hold be+closed
    at+risk expired band+ho bloqueada gesperrt sospeso blokkade geblokkeerd diblokir बंद ब्लॉक काट`,
  fraud: 'unusual suspicious unauthorised fraud attempt new+device payee virus infected hacked',
  verification: `verify verification update+your update+ur kyc+update confirm+your validate restore reactivate unlock unblock
    re+activate secure actualice atualize bestätigen अपडेट सत्यापित`,
  personalData: `details information info identity password kyc ekyc pan pancard aadhar aadhaar ssn
    cvv billing credentials phrase datos daten dati dados gegevens coordonnées केवाईसी आधार`,
  denial: `not+you wasnt+you not+done not+request didnt+request not+made not+authorise not+recognise`,
  prize: `won win winner prize lottery jackpot reward rewards award awarded congratulations gift
    giveaway lucky selected voucher inaam jeeta jeeto badhai premio ganado gagné gewonnen hadiah
    menang इनाम लॉटरी जीती जीता`,
  claim: `claim claimed redeem collect eligible entitled apply+now apply+for apply+here to+apply to+receive reclame resgate klaim पाने पाएं`,
  parcel: `parcel package delivery redelivery shipment shipping courier paquete colis paket pakket
    pacco encomenda पार्सल`,
  deliveryProblem: `missed failed unable incomplete incorrect invalid held on+hold redeliver
    reschedule rebook attempted returned fee unpaid duties retenido aduana frais zoll taxa रुका`,
  payment: `pay payment fee fees settle transfer bill invoice pague payer zahlen betalen भुगतान शुल्क`,
  penalty: `unpaid overdue outstanding penalty toll tolls arrest lawsuit prosecution court
    legal+action challan violation amende multa boete चालान जुर्माना गिरफ्तार`,
  authority: `hmrc irs ato cra dvla dmv gov govt government tax police medicare mygov सरकारी पुलिस`,
  refund: `refund rebate compensation a+grant stimulus owed overpaid inheritance
    payout reembolso remboursement erstattung रिफंड`,
  offer: `offer offers sale deal deals promo promotion exclusive unlimited clearance dhamaka oferta
    rebajas soldes ऑफर सेल`,
  discount: `discount %+off _money+off cashback coupon upto half+price for+free 1+free muft descuento
    desconto rabatt diskon छूट मुफ्त`,
  shopping: 'shop buy+now order+now book+now grab hurry miss+out up+to खरीदें',
  loan: `loan loans pre+approved preapproved debt debts credit+check préstamo empréstimo pinjaman लोन`,
  job: `job jobs part+time hiring recruiter daily+salary from+home resume cv earn earning workers ghar+baithe
    kamaye empleo नौकरी कमाएं`,
  investment: `invest profit crypto bitcoin btc usdt trading forex guaranteed निवेश मुनाफा`,
  gambling: `casino bet bets betting spins spin rummy poker bonus सट्टा बोनस`,
  adult: `sex sexy xxx porn horny dating singles nude naked flirt`,
  premiumRate: `_rate ringtone tones polys per+min per+msg per+week wkly pobox po+box freemsg`,
  shortCode: '_shortcode',
  free: 'free gratis gratuit',
  untraceablePayment: 'gift+cards itunes+card western+union moneygram in+bitcoin safe+account',
  request: 'send buy move pay transfer',
  optOut: `stop unsubscribe unsub optout opt+out t+& tnc tcs`,
  relative: `mum mom mummy mommy mam dad daddy mother grandma mama papa maman mãe मम्मी पापा`,
  newNumber: `new+number temporary+number new+phone friends+phone phone+broke broke+my smashed+my
    dropped+my neue+nummer número+nuevo nuevo+número nouveau+numéro nieuwe+nummer naya+number नया+नंबर`,
  code: `code otp passcode pin tac tan netcode time+password código codice kode код 码 ओटीपी कोड`,
  transaction: `debited credited spent withdrawn withdrawal purchase transaction txn deposit balance
    bal paid received sent charged declined payment jama compra saldo virement जमा डेबिट`,
  orderStatus: `shipped dispatched packed arriving was+delivered been+delivered out+for your+order pickup
    picked+up track on+its the+way is+ready driver rider`,
  booking: `appointment booking booked reservation reminder departs flight pnr check+in technician engineer
    prescription reception`,
  receipt: `receipt successful statement processed generated registered activated is+confirmed is+due due+on
    due+by autopay`,
  feedback: `feedback experience how+was rate+your rate+our rate+the you+for thanks+for धन्यवाद`,
  serviceStatus: 'usage quota have+used outage maintenance roaming delayed',
  helpline: 'queries questions+? enquiries helpline reply+help text+help need+help',
  reassurance: `please+ignore can+ignore no+action as+requested you+requested you+asked never+share not+share
    never+ask the+app`,
  conversation: 'i im ill ive my me lol haha he she him ok gonna yaar bhai',
} as const;

export type Topic = keyof typeof TOPIC_TERMS;
