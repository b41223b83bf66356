import { PUBLISHER } from '../../constants/publisher';

export const TERMS = {
  title: 'Terms',
  headline: 'The house rules',
  sections: [
    {
      icon: 'book-outline',
      title: 'Using Demitasse',
      text: `${PUBLISHER.issuerName} licenses this app and its lessons to you for your own training. Please don't republish or resell the lessons. What you write and photograph stays yours.`,
    },
    {
      icon: 'card-outline',
      title: 'Demitasse Pro',
      text: 'Pro is a monthly or yearly subscription that unlocks four modules and four tools. The App Store or Google Play charges your account at the price shown, and renews it automatically unless you cancel at least 24 hours before the period ends. You manage, cancel and ask for refunds in your store account. Deleting the app does not cancel it.',
    },
    {
      icon: 'lock-open-outline',
      title: 'When Pro ends',
      text: "The Pro modules and tools lock. Your progress, your records and a certificate you've earned are kept. If you're offline when a renewal is due, Pro stays unlocked for three more days.",
    },
    {
      icon: 'ribbon-outline',
      title: 'Certificate and exams',
      text: 'The certificate shows that you completed this course. It is not an accredited qualification. An exam request is an email to the provider, who confirms with you directly. The app takes no payment for exams.',
    },
    {
      icon: 'flame-outline',
      title: 'Safety',
      text: "Lessons and tools are guidance, offered as they are. Local law, your employer's procedures and the equipment maker's instructions come first, above all for food safety, allergens, steam and chemicals. Nothing here limits your rights as a consumer.",
    },
    { icon: 'mail-outline', title: 'Contact', text: `Write to ${PUBLISHER.examEmailAddress}.` },
  ],
};

export const PRIVACY = {
  title: 'Privacy',
  headline: 'Your data stays with you',
  sections: [
    {
      icon: 'eye-off-outline',
      title: 'We collect nothing',
      text: 'Demitasse has no account, server, advertising, analytics or crash reporting. Your progress and records are stored on this phone. Questions you ask the assistant are answered on the phone and never stored.',
    },
    {
      icon: 'paper-plane-outline',
      title: 'What leaves your phone',
      text: 'Only what you send: an exam request through your mail app, and a certificate, review or backup through the share sheet or a printer. Reference links open in your browser. The app also asks the App Store or Google Play for prices and your subscription status; we never see your payment details.',
    },
    {
      icon: 'camera-outline',
      title: 'Photos',
      text: 'The camera is used only when you add a photo to a review. The app keeps a smaller copy of each photo, without its location data.',
    },
    {
      icon: 'archive-outline',
      title: 'Backups',
      text: "An iPhone's own device backup, to iCloud or a computer, includes your review photos. On Android the app opts out of the system backup. A backup that you export from Profile is not encrypted, so keep it somewhere you trust.",
    },
    {
      icon: 'trash-outline',
      title: 'Deleting',
      text: '“Delete all my data” in Profile removes everything you saved, including photos and your certificate. Only your subscription status remains.',
    },
  ],
};
