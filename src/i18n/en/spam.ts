export const spam = {
  title: 'Spam Filter',
  subtitle: 'Checked on this phone only',
  row: {
    off: 'Silences scams and promotions',
    on: 'Nothing silenced this week',
    rulesOnly: 'Needs contacts to spot scams',
    paused: 'Needs your attention',
    count_one: '{{count}} silenced this week',
    count_other: '{{count}} silenced this week',
  },
  badge: { off: 'Off', on: 'On', rulesOnly: 'Limited', paused: 'Paused' },
  channels: {
    sms: { title: 'Text messages', summary: 'Scams and ads' },
    notification: { title: 'App notifications', summary: 'Except calls and alarms' },
    paused: 'Paused: nothing is filtered',
    rulesOnly: 'Only your own rules apply',
  },
  permissionReasons: {
    sms: 'Allow SMS so that Lapwing can check incoming texts.',
    contacts:
      'Allow contacts. Scam detection waits until it can tell people you know from strangers.',
  },
  unreadable: {
    title: 'The filter is paused',
    message: 'Its saved rules or log could not be read. You can repair this from Home.',
    action: 'Go to Home',
  },
  inboxNote:
    'A blocked text stays in your messages app. Lapwing removes its notification and lists it here for 30 days.',
  about: {
    title: 'How it works',
    detection: {
      title: 'No rules needed',
      message: 'Lapwing recognizes scams and bulk promotions by their wording and links.',
    },
    spared: {
      title: 'What it leaves alone',
      message:
        'One-time codes, ordinary bank alerts, chats, emails and texts from your contacts, unless one of your rules matches.',
    },
    inbox: {
      title: 'Texts stay in your inbox',
      message:
        'Only your messages app can delete a text. Lapwing removes the notification, so you may still hear it arrive.',
    },
    privacy: {
      title: 'Nothing is uploaded',
      message: 'Only blocked messages are kept, on this phone, for 30 days.',
    },
  },
  lists: { label: 'List', blocked: 'Blocked ({{count}})', rules: 'Rules ({{count}})' },
  causes: {
    scam: 'Likely scam',
    promotion: 'Promotion',
    unspecified: 'Likely spam',
    keyword: 'Your keyword',
    sender: 'Blocked sender',
  },
  log: {
    offTitle: 'Silence scams and promotions',
    offMessage: 'It works without any rules, and nothing leaves your phone.',
    turnOn: 'Filter my texts',
    emptyTitle: 'Nothing blocked',
    emptyMessage: 'Blocked messages appear here, each with its reason.',
    withheldSender: 'Withheld number',
    source: { sms: 'Text · {{time}}', notification: 'Notification from {{appLabel}} · {{time}}' },
    why: 'Why it was blocked',
    keyword: 'It contains your keyword “{{value}}”.',
    sender: 'You blocked the sender “{{value}}”.',
    restored: 'Restored',
    clearTitle: 'Clear the blocked list?',
    deleteTitle: 'Delete this message?',
    deleteMessage: 'Texts stay in your messages app. Deleted notifications can’t be restored.',
  },
  restore: {
    action: 'Restore',
    notificationTitle: 'Restored message',
    notificationBody: '{{sender}}: {{body}}',
    title: 'Back in your notifications',
    message: 'Do you want to always allow messages from {{sender}}?',
    allow: 'Always allow',
    decline: 'Not now',
    allowed: '{{sender}} is always allowed.',
    refusedTitle: 'Notifications are off',
    refusedMessage: 'Allow notifications, so that Lapwing can show this message again.',
  },
  rules: {
    add: 'Add a rule',
    edit: 'Edit rule',
    emptyTitle: 'No rules yet',
    emptyMessage: 'Block a word or a sender that gets through, or always allow one.',
    kindLabel: 'Kind of rule',
    kinds: {
      keyword: {
        option: 'Keyword',
        section: 'Blocked keywords',
        field: 'Word or phrase to block',
        hint: 'Matches anywhere, even inside a longer word. Capitals don’t matter.',
      },
      sender: {
        option: 'Sender',
        section: 'Blocked senders',
        field: 'Sender to block',
        hint: 'A whole phone number, sender name or app name.',
      },
      allowedSender: {
        option: 'Allow',
        section: 'Always allowed',
        field: 'Sender to always allow',
        hint: 'A whole phone number, sender name or app name.',
      },
    },
    channelLabel: 'Applies to',
    channels: {
      both: { option: 'Both', summary: 'Texts and notifications' },
      sms: { option: 'Texts', summary: 'Texts only' },
      notification: { option: 'Apps', summary: 'Notifications only' },
    },
    refusals: {
      blank: 'Type something for the rule to match.',
      tooLong: 'Use at most 100 characters.',
      duplicate: 'You already have this rule.',
      full: 'You have 500 rules, the most that fit. Delete one first.',
    },
    deleteTitle: 'Delete this rule?',
    deleteMessage: 'The rule for “{{value}}” will stop applying.',
  },
  summary: {
    channelName: 'Daily spam summary',
    title_one: '{{count}} spam message silenced',
    title_other: '{{count}} spam messages silenced',
    body: 'Review or restore in More › Spam Filter.',
  },
  event: { sms: 'Text silenced', notification: 'Notification silenced' },
  signs: {
    codeRequest: {
      title: 'Asks for a code or password',
      detail: 'Whoever has your code can get into your account.',
      advice: 'Never pass on a code, not even to your bank or a friend.',
    },
    relativeInNeed: {
      title: 'Family on a new number',
      detail: 'Scammers pose as a relative, then ask for money.',
      advice: 'Call them on the number you already have before you send anything.',
    },
    untraceablePayment: {
      title: 'A payment you can’t get back',
      detail: 'Gift cards, crypto and “safe accounts” are how scammers get paid.',
      advice: 'Don’t pay. Speak to the person or company on a number you already have.',
    },
    accountThreat: {
      title: 'Says your account is in trouble',
      detail: 'Fear of losing an account makes people act without checking.',
      advice: 'Open the company’s own app, or call the number on your card or bill.',
    },
    deliveryProblem: {
      title: 'Claims a delivery problem',
      detail: 'A small fee or a new address is bait for your card number.',
      advice: 'Check the delivery in the shop’s or courier’s own app.',
    },
    penalty: {
      title: 'Threatens a fine or legal action',
      detail: 'Fake tolls, fines and debts are sent to thousands of people at once.',
      advice: 'Look up the authority’s website yourself and check there.',
    },
    detailsRequest: {
      title: 'Asks you to confirm your details',
      detail: 'This is how passwords and card numbers are stolen.',
      advice: 'Only change your details in the company’s own app or website.',
    },
    fakeAlert: {
      title: 'Offers its own way to report fraud',
      detail: 'Real alerts do this too, but a fake one leads to the scammer.',
      advice: 'Check in the company’s own app, or call the number on your card.',
    },
    gambling: {
      title: 'Tempts you with a bonus or a bet',
      detail: 'Such bonuses usually need your own money first.',
      advice: 'Don’t deposit money or install an app from it.',
    },
    prize: {
      title: 'Promises a prize or reward',
      detail: 'You can’t win something that you never entered.',
      advice: 'Never pay or give your details to collect a prize.',
    },
    refund: {
      title: 'Says you are owed money',
      detail: 'A fake refund is a way to ask for your bank details.',
      advice: 'Sign in to the official website yourself to see if anything is owed.',
    },
    easyMoney: {
      title: 'Offers easy money',
      detail: 'Fake jobs and investments end with you paying them.',
      advice: 'Never pay to start a job or to withdraw earnings.',
    },
    loan: {
      title: 'Offers a loan you didn’t ask for',
      detail: 'Fake lenders take a fee and disappear.',
      advice: 'Only borrow from a licensed lender that you contacted yourself.',
    },
    adult: {
      title: 'Advertises dating or adult content',
      detail: 'These often lead to hidden charges or blackmail.',
      advice: 'Don’t send photos, money or card details.',
    },
    premiumRate: {
      title: 'A reply may cost you money',
      detail: 'Short and premium numbers can charge your phone bill.',
      advice: 'If you already replied, ask your carrier to stop the charges.',
    },
    promotion: {
      title: 'Advertises an offer',
      detail: 'It reads like marketing sent to many people.',
      advice: 'If the offer interests you, find it in the shop’s own app or website.',
    },
    urgency: {
      title: 'Rushes you',
      detail: 'A deadline leaves you no time to think.',
      advice: 'Take your time, and ask someone you trust.',
    },
    unusualLink: {
      title: 'Links to an unusual address',
      detail: 'Scam sites often have names like this one.',
      advice: 'Go to the company’s website yourself instead.',
    },
    shortenedLink: {
      title: 'Hides where its link leads',
      detail: 'A short link can open any site or chat.',
      advice: 'Go to the company’s website yourself instead.',
    },
    spamWording: {
      title: 'Worded like known spam',
      detail: 'It resembles scams and promotions that people have reported.',
      advice: 'Reach the sender in a way you already trust.',
    },
  },
  check: {
    title: 'Is this a scam?',
    summary: 'Check a message or a link',
    field: 'Message or link',
    placeholder: 'Paste the whole text, email or link',
    hint: 'Checked on this phone. Nothing is saved or uploaded, and no link is opened.',
    paste: 'Paste',
    clear: 'Clear',
    submit: 'Check',
    errors: {
      blank: 'Paste or type a message first.',
      tooLong: 'This is longer than 5,000 characters. Check it in parts.',
      emptyClipboard: 'Nothing to paste. Press and hold the message, choose Copy, then come back.',
      failed: 'Not checked: the list of dangerous sites could not be read. Try again.',
    },
    commonSigns: 'Common warning signs',
    outcomes: {
      scam: {
        title: 'This looks like a scam',
        message: 'Don’t tap its links, call its numbers or reply.',
      },
      promotion: {
        title: 'This looks like bulk advertising',
        message: 'Lapwing can’t tell whether the offer is real.',
      },
      unspecified: {
        title: 'This looks like spam',
        message: 'It may be a scam. Don’t tap its links or reply.',
      },
      suspicious: {
        title: 'Be careful',
        message: 'It may be real, but check before you act on it.',
      },
      ham: {
        title: 'No warning signs found',
        message: 'That is no guarantee. Lapwing can’t see who really sent it.',
      },
    },
    linkLabel: 'The link leads to',
    reasons: 'Warning signs',
    nextStep: 'What to do',
    steps: {
      next: 'Your next step',
      doubt:
        'If it asks for money, a code or your details, reach the sender in a way you already trust.',
      recoverTitle: 'Already paid or shared something?',
      recover:
        'Call your bank now on the number on your card, and change any password you entered.',
    },
    checkedText: 'What you checked',
    again: 'Check another',
  },
} as const;
