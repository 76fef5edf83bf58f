import { DAILY_REQUEST_LIMIT } from '../../../domain/ai/options.js';

export const TERMS_OF_USE = {
  summary:
    'Use Crossbench to prepare, practise and set motions. Check what matters against its source, and respect the people whose results appear here.',
  sections: [
    {
      title: 'Using Crossbench',
      paragraphs: [
        'By using Crossbench you accept these terms. The library, practice timer, lists, videos and contributing tabs are free.',
        'Keep your password to yourself. Do not overload the service, work around its limits or use it to break the law. We may close an account that does. You can delete yours at any time.',
      ],
    },
    {
      title: 'Subscriptions',
      paragraphs: [
        'AI arguments, AutoMotion and the Tracker need a subscription. The subscription screen shows the price, the period and what is included on your device before you buy.',
        'The App Store or Google Play bills you, renews the subscription until you cancel it there, and handles refunds. Deleting the app or your account does not cancel it.',
        `A subscription serves one account at a time and includes ${DAILY_REQUEST_LIMIT} AI requests a day. When it ends, the generated motions you saved stay readable.`,
      ],
    },
    {
      title: 'AI output',
      paragraphs: [
        "Arguments and generated motions are written by an AI model. They can be wrong, one-sided or close to an existing motion, so check them before you rely on them, and follow your tournament's rules on AI. Use Report on anything harmful or false.",
      ],
    },
    {
      title: 'Motions, results and videos',
      paragraphs: [
        'Motions and results come from public tabs and collections, and may be incomplete or mistaken. A motion that we cannot find may still have been set somewhere.',
        'Motions and videos belong to those who made them. Videos play from other sites, whose own terms apply, including the YouTube Terms of Service. If something of yours should not be here, write to us.',
        'Do not use the Tracker to harass anyone, or copy its records in bulk.',
      ],
      link: { routeName: 'Sources', icon: 'library-outline', label: 'Sources and credits' },
    },
    {
      title: 'What you add',
      paragraphs: [
        'Your lists stay yours. You allow us to store them, and to show a list to anyone who has its share link. Contribute only tabs that are public. A moderator decides what is imported.',
      ],
      link: { routeName: 'Privacy', icon: 'shield-checkmark-outline', label: 'Privacy policy' },
    },
    {
      title: 'Availability',
      paragraphs: [
        'Crossbench is provided as it is, and may change or be unavailable at times. A phone can delay bells and notifications while the app is in the background, so keep the timer on screen when timing matters.',
        'Changes to these terms appear on this page. Nothing here limits the rights that the law gives you as a consumer.',
      ],
    },
  ],
};
