import { counted, latestRoutine } from '@fitness/core';
import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Globe from 'lucide-react-native/icons/globe';
import ImageIcon from 'lucide-react-native/icons/image';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Shield from 'lucide-react-native/icons/shield';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMe } from '@/lib/hooks/account/useMe';
import { usePlaces } from '@/lib/hooks/places/usePlaces';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { listDays } from '@/lib/wording/routine';
import { cityOf } from '@/lib/wording/zones';

interface SettingsRow {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  href: Href;
}

function useRoutineSummary(): string | undefined {
  const history = useTraining().data?.ledger.facts.routine;
  if (!history) return undefined;
  const { paused, trainingDays, sessionsPerWeek } = latestRoutine(history);
  return paused ? 'Paused' : `${listDays(trainingDays)} · ${sessionsPerWeek} a week`;
}

export function useSettingsRows(): SettingsRow[] {
  const me = useMe().data;
  const places = usePlaces().data;
  const routine = useRoutineSummary();
  return [
    { title: 'Routine', subtitle: routine, icon: CalendarCheck, href: '/settings/routine' },
    {
      title: 'Places',
      subtitle: places && counted(places.length, 'saved place'),
      icon: MapPin,
      href: '/settings/places',
    },
    { title: 'Holidays', icon: TreePalm, href: '/holidays' },
    { title: 'Notifications', icon: Bell, href: '/settings/notifications' },
    { title: 'Name', subtitle: me?.displayName, icon: UserRound, href: '/settings/name' },
    { title: 'Profile photo', icon: ImageIcon, href: '/settings/photo' },
    { title: 'Time zone', subtitle: me && cityOf(me.timezone), icon: Globe, href: '/settings/time-zone' },
    { title: 'Phone number', subtitle: 'For contact matching', icon: Phone, href: '/settings/phone-number' },
    { title: 'Block or report', icon: Ban, href: '/settings/blocked' },
    { title: 'Help', icon: LifeBuoy, href: '/settings/help' },
    { title: 'Privacy', icon: Shield, href: '/privacy' },
  ];
}
