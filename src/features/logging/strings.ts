import type { ErrorMessages } from '@/core/api/error-message';
import { LIMITS } from '@/core/api/generated/limits';
import { formatCount } from '@/core/format/text';

const { maxLocomotiveCount, maxAgeDays, maxPhotoCount } = LIMITS.sightings;

export const strings = {
  form: {
    newTitle: 'Log a sighting',
    editTitle: 'Edit sighting',
    post: 'Post sighting',
    save: 'Save changes',
    offline: 'You’re offline. It posts when you’re back.',
    saveFailed:
      'Your phone couldn’t save this. Free up some space and try again.',
    source: 'Source',
    railroad: 'Railroad',
    moreRailroads: 'More',
    direction: 'Direction',
    unknownDirection: 'Direction unknown',
    symbol: 'Symbol',
    optional: 'Optional',
    note: 'Note',
    notePlaceholder: 'What made this one worth the wait?',
    visibility: 'Who can see it',
    visibilities: { public: 'Public', followers: 'Followers' },
    guest: {
      title: 'Sign in to log a sighting',
      message: 'Your sightings go on the live map and into your logbook.',
    },
  },
  draft: {
    restored: (timeAgo: string, otherUnit?: string): string =>
      `Draft, seen ${timeAgo.toLowerCase()}${otherUnit ? `.\nStart over for ${otherUnit}.` : ''}`,
    startOver: 'Start over',
    closeTitle: 'Finish this sighting later?',
    keep: 'Save draft',
    discard: 'Discard sighting',
    startOverConfirmation: {
      title: 'Discard this draft?',
      message: 'Its units, photos and note will be lost.',
      confirmLabel: 'Discard draft',
    },
  },
  locomotives: {
    label: 'Locomotives',
    hint: (count: number): string =>
      `Leader first · ${count} of ${maxLocomotiveCount}`,
    placeholder: '8099, BNSF 5225',
    nextPlaceholder: 'Add',
    options: (unit: string): string => `Options for ${unit}`,
    dpu: 'DPU',
    none: 'none',
    makeLeader: 'Make it the leader',
    markDpu: 'Mark as DPU',
    unmarkDpu: 'Not a DPU',
    remove: 'Remove',
    heritage: (unit: string, name: string): string =>
      `${unit} is the ${name} heritage unit`,
  },
  time: {
    label: 'Seen',
    change: (time: string): string => `Seen ${time}. Change time`,
    picker: 'Time seen',
    minutesAgo: (minutes: number): string =>
      minutes === 0 ? 'Now' : `${minutes} min ago`,
  },
  location: {
    label: 'Location',
    statuses: {
      locating: 'Finding your location…',
      permission_denied: 'Location is off. Drop a pin where you saw the train.',
      approximate_only:
        'Precise location is off. Turn it on in Settings, or drop a pin.',
      unavailable: 'No GPS fix. Drop a pin where you saw the train.',
      railcam: 'A listed railcam sets the pin. For any other, drop one.',
    },
    dropPin: 'Drop a pin',
    adjust: 'Adjust',
    adjustLabel: 'Adjust location',
    pickerTitle: 'Where was it?',
    noPin: 'No pin yet',
    emptyPickerHelp: 'Tap the map where the train was.',
    pickerHelp: 'Tap the map, or hold and drag the pin.',
    pin: 'Sighting location',
    confirm: 'Use this spot',
    nearHome: {
      title: 'This pin is near your home',
      message:
        'Anyone who can see this sighting will see the spot. Post it here anyway?',
      confirmLabel: 'Post anyway',
      cancelLabel: 'Go back',
    },
  },
  railcam: {
    label: 'Railcam',
    choose: 'Choose a railcam',
    search: 'Railcam or town',
    useOther: (name: string): string => `Use “${name}”`,
    otherHelp: 'You’ll drop the pin yourself',
    emptyTitle: 'Not in our list',
    emptyMessage: 'You can still use any railcam by its name.',
  },
  photos: {
    label: 'Photos',
    hint: (count: number): string => `${count} of ${maxPhotoCount}`,
    remove: (position: number): string => `Remove photo ${position}`,
    offerTime: (time: string): string => `Use the photo’s time, ${time}?`,
    offerPosition: 'Use the photo’s location?',
    offerBoth: (time: string): string =>
      `Use the photo’s location and time, ${time}?`,
    accept: 'Use',
  },
  validation: {
    railroad: 'Pick the railroad.',
    noLocomotives: 'Add at least one locomotive number.',
    tooManyLocomotives: `A sighting holds up to ${maxLocomotiveCount} locomotives.`,
    railcam: 'Choose the railcam you were watching.',
    position: 'Drop a pin where you saw the train.',
    outsideServiceArea: 'Rollby covers the US. Move the pin inside it.',
    future: 'That time hasn’t happened yet.',
    tooOld: `Sightings can be up to ${maxAgeDays} days old.`,
  },
  outbox: {
    title: 'Outbox',
    tags: {
      new: { pending: 'Pending', refused: 'Not posted' },
      edit: { pending: 'Pending edit', refused: 'Not saved' },
    },
    pendingEdit: 'Pending edit. Others may not see it yet.',
    refusedEdit: 'Your edit wasn’t saved.',
    sending: 'Sending…',
    waitingForNetwork: 'Sends when you’re online',
    retrying: 'Not sent. Trying again soon',
    needsAttention: 'Needs your attention',
    offline: 'You’re offline. Sightings post when you’re back.',
    retry: 'Retry',
    edit: 'Edit',
    discard: 'Discard',
    discardConfirmation: {
      title: 'Discard this sighting?',
      message: 'It won’t be posted, and its photos leave Rollby.',
      confirmLabel: 'Discard sighting',
    },
    discardEditConfirmation: {
      title: 'Discard your changes?',
      message: 'They won’t be sent. Any that already went through stay.',
      confirmLabel: 'Discard changes',
    },
    guestMessage: 'Sightings that are waiting to post go out once you sign in.',
    emptyTitle: 'All posted',
    emptyMessage:
      'Sightings you log without a signal wait here until you’re back online.',
    openMap: 'Open the map',
    savedOffline: 'Saved. It posts when you’re online.',
    posted: 'Sighting posted',
    updated: 'Changes saved',
    postedFirst: (unit: string): string =>
      `Posted. ${unit} is new to your logbook!`,
    postedFirsts: (count: number): string =>
      `Posted. ${formatCount(count, 'unit')} are new to your logbook!`,
    refusedToasts: {
      new: 'A sighting wasn’t posted. Your outbox shows why.',
      edit: 'An edit wasn’t saved. Your outbox shows why.',
    },
  },
  errors: {
    account_suspended:
      'It was sent during a suspension. Retry once you can post again.',
    observed_too_long_ago: `It’s more than ${maxAgeDays} days old. Edit its time or discard it.`,
    observed_in_future: 'Its time is in the future. Check your phone’s clock.',
    outside_service_area: 'Its pin is outside the US.',
    photo_invalid:
      'One of its photos can’t be read. Edit it to remove the photo.',
    photo_missing: 'One of its photos is gone. Edit it to remove the photo.',
    photo_too_large:
      'One of its photos is too large. Edit it to remove the photo.',
    sighting_hidden: 'A moderator hid this sighting.',
    not_found: 'This sighting was deleted.',
  } satisfies ErrorMessages,
} as const;
