import { CODE_LIFETIME_MINUTES } from '../../../domain/schemas/accounts.js';

// Describes backend/migrations/, backend/clients/ and the device's storage. Change it with them.
export const PRIVACY_POLICY = {
  summary:
    'You can search, save and practise without an account. Crossbench has no adverts or analytics of its own, and we do not sell your account data.',
  sections: [
    {
      title: 'On your device',
      paragraphs: [
        "The app keeps your lists, practice rounds, timer formats and settings, the motion pages you last opened, the library if you download it, and your email address and sign-in token while you are signed in. Your phone's own backup may include them.",
        'Practice rounds and timer settings are never sent to us. Lists are sent only when you are signed in.',
      ],
    },
    {
      title: 'When you browse',
      paragraphs: [
        'Searches, filters and the drafts you check go to our server to be answered, and are not stored. With the library downloaded, drafts never leave your device.',
        'Our request log holds the kind of request, its outcome and how long it took, without your search or IP address. To limit abuse we count some requests, such as sign-ins, under a hash of your IP address, email address, account or a random number that the app keeps on your device, for about a day at most.',
      ],
    },
    {
      title: 'Your account',
      paragraphs: [
        'We store your email address, a hash of your password, when you joined and whether you are a moderator. For each signed-in device we store a hash of its token and when it was last used. It expires after 90 days without use. So that nobody else can lock you out, we also keep a hash of a random number from each device that you have signed in on, until you next reset your password.',
        `We email you only the codes you ask for, through our mail provider. A code lasts ${CODE_LIFETIME_MINUTES} minutes. We keep its hash with the address it was sent to, and delete both within an hour of its expiry.`,
        "Your lists are stored so that they reach your other devices. If you share one, anyone with the link can read it, without seeing who you are, until you stop sharing. A deleted list's name, and which motions you removed, are kept so that your other devices learn of the change.",
        "When you contribute a tab, we store its address, the tournament name and note you give, and the outcome. Moderators review them, and our server reads the tab's public pages.",
      ],
    },
    {
      title: 'Subscriptions',
      paragraphs: [
        "Apple or Google takes the payment, and we never see your card. We store which store it was, the purchase's identifier, whether it is active and when it ends, and send that identifier to the store to check it.",
      ],
    },
    {
      title: 'AI arguments and AutoMotion',
      paragraphs: [
        'Our AI provider receives only motions, infoslides, its own earlier arguments and your choices of topic, format and level. It is not told who you are.',
        'We store the motions you generate, the arguments written for you (for 30 days) and any report you make, which we read. To apply the daily limit we keep a record of each request under a hash for about a day, even if you delete your account.',
      ],
    },
    {
      title: 'Videos',
      paragraphs: [
        'Videos play from YouTube, Vimeo or the site that holds the file. None of them is contacted until you open a video. It then sees your IP address and which video you opened, and may set cookies or show adverts under its own policy. We ask YouTube and Vimeo for their reduced-tracking players, and keep no record of what you watch.',
      ],
    },
    {
      title: 'Notifications',
      paragraphs: [
        'With the digest on, your device asks our server what is new, sending your chosen formats and the library version it last saw. We store neither, and no push service is involved.',
      ],
    },
    {
      title: 'Debaters and judges in the Tracker',
      paragraphs: [
        "From tournaments' public tab pages we store each speaker's name, team, institution, rank, and round-by-round positions, results and scores, and each judge's name, institution, rounds and panel roles. We do not store speakers at school tournaments, or people whom the tab has redacted.",
        'Subscribers can look up these records to follow competitive results. They are never sent to the AI provider or included in the library download. We keep them until the person asks us not to, we find that the tab has redacted them, or the tournament is removed.',
        'Anyone can ask for a correction or removal, free and without an account. The request holds the name, details and any email address you give. Only moderators see it, and it is deleted once settled. After a removal we keep hashes of the name and institutions, and which tournaments they came from, so that later imports leave that person out.',
      ],
      link: {
        routeName: 'RecordRequest',
        icon: 'person-remove-outline',
        label: 'Correct or remove a record',
      },
    },
    {
      title: 'Deleting your data',
      paragraphs: [
        "Unless a shorter time is given above, we keep your account's data until you delete the account. That removes its lists, share links, generated motions, reports, submissions and subscription record straight away. Motions imported from a tab you contributed stay in the library. Store billing goes on until you cancel it in the store.",
        "To remove what is on your device, uninstall the app or clear this site's data in your browser. For a copy of your data, write to us.",
      ],
      link: { routeName: 'DeleteAccount', icon: 'trash-outline', label: 'Delete account' },
    },
  ],
};
