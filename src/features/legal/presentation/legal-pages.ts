import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import Camera from 'lucide-react-native/icons/camera';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Siren from 'lucide-react-native/icons/siren';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainTrack from 'lucide-react-native/icons/train-track';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';

import type { InfoRowProps } from '@/core/components/info-row';

import { strings } from '../strings';

const { rules, privacy, credits, contact } = strings;

export interface LegalSection extends InfoRowProps {
  /** Each `href` is a route or an external URL. */
  readonly links?: readonly { readonly label: string; readonly href: string }[];
}

interface LegalPage {
  /** The `page` parameter of `/legal/[page]`. */
  readonly id: string;
  readonly title: string;
  readonly shortTitle: string;
  readonly icon: LucideIcon;
  readonly introduction: string;
  readonly sections: readonly LegalSection[];
}

/** The rules that the handle step lists before the user accepts them. */
export const MAIN_RULES: readonly LegalSection[] = [
  { ...rules.age, icon: UserCheck },
  { ...rules.trespassing, icon: TrainTrack },
  { ...rules.abuse, icon: HeartHandshake },
];

export const LEGAL_PAGES: readonly LegalPage[] = [
  {
    ...rules,
    id: 'rules',
    icon: ScrollText,
    sections: [
      ...MAIN_RULES,
      { ...rules.honesty, icon: Camera },
      { ...rules.enforcement, icon: Flag },
    ],
  },
  {
    ...privacy,
    id: 'privacy',
    icon: Lock,
    sections: [
      { ...privacy.stored, icon: Database },
      { ...privacy.shared, icon: Eye },
      { ...privacy.restricted, icon: Users },
      { ...privacy.location, icon: MapPin },
      { ...privacy.thirdParties, icon: Building2 },
      { ...privacy.deletion, icon: Trash },
    ],
  },
  {
    ...credits,
    id: 'credits',
    icon: Database,
    sections: [
      {
        ...credits.tracks,
        icon: TrainTrack,
        links: [
          { label: credits.tracks.link, href: 'https://www.bts.gov/ntad' },
        ],
      },
      {
        ...credits.towns,
        icon: MapPin,
        links: [
          { label: credits.towns.link, href: 'https://www.geonames.org' },
          {
            label: credits.towns.licenseLink,
            href: 'https://creativecommons.org/licenses/by/4.0/',
          },
        ],
      },
      { ...credits.catalog, icon: TrainFront },
    ],
  },
  {
    ...contact,
    id: 'contact',
    icon: Mail,
    sections: [
      {
        ...contact.messages,
        icon: MessageCircle,
        links: [{ label: contact.messages.link, href: '/messages' }],
      },
      { ...contact.emergency, icon: Siren, tone: 'warning' },
    ],
  },
];

export function createEmailSection(address: string): LegalSection {
  return {
    ...contact.email,
    icon: Mail,
    links: [{ label: address, href: `mailto:${address}` }],
  };
}
