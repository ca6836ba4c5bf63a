import { LIMITS } from '@/core/api/generated/limits';

export const strings = {
  rules: {
    title: 'Community rules',
    shortTitle: 'Rules',
    introduction:
      'Rollby works because railfans look out for each other and for the railroad.',
    age: {
      title: 'Be 13 or older',
      body: 'You must be at least 13 to have an account.',
    },
    trespassing: {
      title: 'No trespassing',
      body: 'Watch from public places, or with the owner’s permission. Stay off tracks, bridges and yards. Expect a train on any track, at any time, from either direction.',
    },
    abuse: {
      title: 'No abuse',
      body: 'No harassment, hate, threats, spam or explicit content. Respect crews, and keep other people’s private details out of your posts.',
    },
    honesty: {
      title: 'Post what you saw',
      body: 'Log real trains, and share only photos that you took or may share. They stay yours; posting lets Rollby show them to the audience you choose.',
    },
    enforcement: {
      title: 'Report and block',
      body: 'You can report a sighting or a person, and block anyone. Moderators can hide sightings and suspend accounts that break these rules.',
    },
  },
  privacy: {
    title: 'Privacy notice',
    shortTitle: 'Privacy',
    introduction: 'What Rollby keeps, who can see it and how to remove it.',
    stored: {
      title: 'What we keep',
      body: 'Your email or Apple or Google sign-in, profile, settings, home location, time zone and phone’s notification token. Also what you do here: sightings, photos, edits, votes, follows, blocks, reports, watchlist, alerts, badges, giveaway entries and messages. Your IP address is used to limit abuse.',
    },
    shared: {
      title: 'What others see',
      body: 'Anyone can see your profile, badges, follows, suggested edits, giveaway wins and public sightings, with where and when you saw each train.',
    },
    restricted: {
      title: 'Followers and moderators',
      body: 'Followers-only sightings go to your followers, and any railfan you haven’t blocked can follow you. Moderators also see reports, reported and hidden sightings, and your messages to the team.',
    },
    location: {
      title: 'Your location',
      body: 'Your home location is never shown to anyone else, but a sighting’s pin is, so check it before you post. Rollby reads your position only while you use the app, and removes location and camera details from every photo you post.',
    },
    thirdParties: {
      title: 'Other companies',
      body: 'Google draws the base map, so it learns which area you view. A mail service delivers your sign-in codes. Crash reports go to Sentry, without your account or position. The ads are Rollby’s own, and don’t track you.',
    },
    deletion: {
      title: 'Export and deletion',
      body: `Export your sightings from your logbook. Deleting your account in Settings hides it at once and erases it after ${LIMITS.accounts.deletionDelayDays} days. Approved roster edits stay, without your name.`,
    },
  },
  credits: {
    title: 'Data credits',
    shortTitle: 'Credits',
    introduction: 'Rollby is built on public data and on what railfans add.',
    tracks: {
      title: 'Track',
      body: 'The North American Rail Network, from the Federal Railroad Administration and the Bureau of Transportation Statistics. Simplified for display, and not for navigation or safety.',
      link: 'Bureau of Transportation Statistics',
    },
    towns: {
      title: 'Towns',
      body: 'Names and positions from GeoNames, filtered to the United States, under the Creative Commons Attribution 4.0 license.',
      link: 'GeoNames',
      licenseLink: 'CC BY 4.0',
    },
    catalog: {
      title: 'Roster, symbols and railcams',
      body: 'The starter catalog is model-compiled: an AI model put it together, and it is unverified. Amtrak number ranges come from Wikipedia. If you spot a mistake, suggest a correction.',
    },
  },
  contact: {
    title: 'Contact',
    shortTitle: 'Contact',
    introduction: 'Questions, ideas or trouble with your account? Tell us.',
    messages: {
      title: 'Message the team',
      body: 'Sign in and write to us in the app. Our reply shows up in the same thread.',
      link: 'Open messages',
    },
    email: {
      title: 'Email',
      body: 'If you can’t sign in, write from the address that your account uses.',
    },
    emergency: {
      title: 'Emergency on the tracks',
      body: 'Rollby can’t reach a railroad. Get clear, then call the number on the blue sign at the nearest crossing, or 911.',
    },
  },
  linkFailed: 'No app on this phone can open that link.',
} as const;
