export const account = {
  welcome: {
    tagline: 'Look after your memory and your health, with the people who care for you.',
    mode: 'Sign in or create an account',
    signIn: 'Sign in',
    register: 'Create account',
    forgotPassword: 'Forgotten your password?',
    role: 'Who are you?',
    roles: {
      senior: 'I look after my own health.',
      formal: 'I care for seniors as my job.',
      informal: 'I help someone close to me.',
    },
  },
  account: {
    email: 'E-mail address',
    password: 'Password',
    passwordHint: 'At least 8 characters. A few words work well.',
    currentPassword: 'Current password',
    newPassword: 'New password',
    forgottenHint: 'Forgotten it? Sign out, then choose “E-mail me a code”.',
    otherDevices: 'A new password signs you out on your other devices.',
    savePassword: 'Save password',
    passwordSaved: 'Your new password is saved.',
    resetIntroduction: 'Would you like a new password? You can also ask for a code each time.',
    skipReset: 'Not now',
  },
  code: {
    introduction: 'You need no password. We will e-mail you 6 digits to type in here.',
    send: 'Send the code',
    label: 'The 6 digits',
    sent: 'We sent 6 digits to {{email}}. They work for 15 minutes.',
    sentIfKnown: 'If {{email}} is a confirmed Keenwell address, 6 digits are on their way to it.',
    nothingArrives:
      'If nothing arrives, look in your junk mail. The organisation that runs your Keenwell can also correct your address.',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Only the newest one works.',
    confirm: 'Confirm',
    confirmed: 'Thank you. Your address is confirmed.',
    wrongAddress: 'That address is wrong',
    whyConfirm: 'So that you can get back in without your password',
  },
  profile: {
    name: 'Your name',
    birthYear: 'Year of birth (optional)',
    org: 'Organisation',
    phone: 'Phone number (optional)',
    phoneHint: 'So that your professional caregiver can ring you.',
    stage: 'How is your memory?',
    stageHint: 'Only professional caregivers whom you choose see this.',
    stages: {
      healthy: 'I have no concerns',
      undiagnosed: 'I have concerns, but no diagnosis',
      diagnosed: 'I have been diagnosed with mild cognitive impairment',
    },
  },
  more: {
    SeniorReports: 'From your caregiver',
    Wearable: 'Your watch and its readings',
    Sharing: 'Who can see what',
    InviteCode: 'Your code, and invitations',
    Community: 'Guidelines, tutorials and experiences',
    Moderation: 'Reported and hidden posts',
    Threads: 'Messages about care tasks',
    Settings: 'Text size, account, sign out',
  },
  settings: {
    textSize: 'Text size',
    textSizes: { normal: 'Normal', large: 'Large', largest: 'Largest' },
    textPreview: 'Every screen uses text of this size.',
    notifications: 'Notices',
    noNotifications: 'Keenwell sends you no e-mail apart from the codes that you ask for.',
    switches: {
      reportNotice: 'A notice for each new report',
      reportMail: 'An e-mail for each new report',
      alertMail: 'An e-mail for each new concern',
    },
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'Your watch stops syncing until you sign in again.',
    signOutCaregiverMessage:
      'Messages and changes to drafts that have not reached the server yet are removed from this device.',
    pendingWarning_one:
      '1 item has not been sent yet. It stays on this device, and is sent when you next sign in here.',
    pendingWarning_other:
      '{{count}} items have not been sent yet. They stay on this device, and are sent when you next sign in here.',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteConfirm: 'Delete for good',
    deleteMessage: {
      senior:
        'All your readings, goals, tests, games and reports are deleted, and your caregivers lose them too. This cannot be undone.',
      formal:
        'Your assignments end and your drafts are deleted. Sent reports, care notes, posts and comments stay, as by “Former member”. This cannot be undone.',
      informal:
        'Your listings, chats, photos and videos are deleted, and nobody shares with you any more. Posts and comments stay, as by “Former member”. This cannot be undone.',
    },
  },
  about: {
    purpose: {
      title: 'What Keenwell is',
      body: 'Keenwell helps you follow your activity and memory, and share them with caregivers. It gives no diagnosis, and its tests have not been clinically validated. Nobody watches it round the clock: in an emergency, ring the emergency number.',
    },
    stored: {
      title: 'What is stored',
      body: 'Your profile, and what you enter or sync, is stored on the server of the organisation that runs your Keenwell. There are no adverts and no tracking.',
    },
    access: {
      title: 'Who can see it',
      body: 'No other user sees a senior’s results until the senior allows it. A professional caregiver then sees everything. Family and friends see only the parts that the senior picks. Sharing can be stopped at any time.',
    },
    health: {
      title: 'Your health data',
      body: 'With your permission, Keenwell reads daily steps, active minutes, sleep and resting pulse from your phone. It writes nothing back. Match-making uses a caregiver’s position, rounded to about 1 km.',
    },
    deletion: { title: 'Leaving', body: 'You can delete your account and your records in Settings.' },
    credits: {
      title: 'Credits',
      body: 'The list of animals comes from WordNet 3.1, © Princeton University, checked against SCOWL, © Kevin Atkinson. The typeface is Atkinson Hyperlegible Next, by the Braille Institute. The icons are Ionicons.',
    },
  },
} as const;
