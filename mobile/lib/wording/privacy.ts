import type { Topic } from './help';

export const PRIVACY_TOPICS: Topic[] = [
  {
    title: 'What the server stores',
    paragraphs: [
      'Your account: name, profile photo, e-mail address, time zone and sign-ins. With Apple or Google, also their id for you.',
      'Your training: routine, saved places with their coordinates, skip requests, holidays, days held after an outage, medals and weekly wraps. Each check-in keeps its photo, caption, time and coordinates. Photos are stored without their metadata.',
      'Your people: partners, the names of former partners and group members, groups and their weekly tables, invites, messages, reactions, questions about check-ins, notifications and blocks, and any help messages and reports that you send.',
      'To keep e-mails and nudges few: when you last opened the app, which e-mails you were due lately, and the day you last nudged each partner.',
      'Only if you turn on contact matching: hashes of your phone number and your contacts’ numbers. Their names never leave your phone.',
    ],
  },
  {
    title: 'Who sees it',
    paragraphs: [
      'Partners and members of your groups see your name, picture, streak and weekly progress, and what you post to their chat from the day they join. A group’s past tables, with the days you trained, are open to those who join later.',
      'A check-in shows its photo, caption, time and place name, and on how many days you have checked in there. A question shows your name in its chat.',
      'Partners are told when a holiday or pause of yours begins and ends, and see how many weeks of your streak rest on skips or holidays. A skip’s reason goes only to the partner you ask.',
      'Anyone with your invite link, or with your number if you turn on contact matching, can see your name, but not your picture.',
      'No other user receives your coordinates, e-mail address or phone number.',
      'Whoever runs this server can read what it stores, including chats, and receives help messages and reports. A report keeps a copy of the reported post or profile photo, and of that person’s latest messages to the reporter.',
      'If the app was built with crash reports, those go to Bugsnag, without coordinates or sign-in tokens. Maps and area names come from Google or Apple.',
    ],
  },
  {
    title: 'What you can remove',
    paragraphs: [
      'Open one of your check-in photos to remove it, with its caption, and keep the session. Withdrawing a check-in removes both too, but its time and place stay. In Settings, remove your profile photo, or delete your number to remove every hash.',
      'Deleting your account removes your data and photos from the server. You can download a copy first.',
    ],
  },
];

export const DELETION_TOPICS: Topic[] = [
  {
    title: 'What goes',
    paragraphs: [
      'Your profile, streak, check-ins, photos, places, messages, medals and contact hashes, and anything still waiting to be sent from this device.',
      'Your partnerships end and you leave your groups. A group that you own passes to its longest-standing member.',
    ],
  },
  {
    title: 'What others keep',
    paragraphs: [
      'Your messages become empty entries from “Deleted user”. Skips that you approved and your rows in final leaderboards stay without your name, so nobody’s streak changes. A report about you keeps only the reporter’s own words.',
    ],
  },
];
