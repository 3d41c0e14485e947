import { OUTLOOK_HOUR, OUTLOOK_LEAST_PERCENT, SUMMARY_HOUR } from '../../../core/alerts/areas.js';
import { momentLabel } from '../../../core/alerts/inbox.js';
import { formatClock } from '../../../core/dates.js';
import {
  CloudHailIcon,
  CloudSunIcon,
  FileTextIcon,
  MegaphoneIcon,
  TriangleAlertIcon,
} from '../../styles/icons';

/** How each kind of message looks, and the words of the switch that turns it on. */
export const KINDS = {
  warning: {
    icon: TriangleAlertIcon,
    title: 'Warnings',
    detail: 'Tornado, severe thunderstorm, flash flood',
  },
  outlook: {
    icon: CloudSunIcon,
    title: 'Morning Outlook',
    detail: `${formatClock(OUTLOOK_HOUR, 0)}, if the hail risk is ${OUTLOOK_LEAST_PERCENT}% or more`,
  },
  reportDigest: { icon: CloudHailIcon, title: 'Storm Reports', detail: 'As hail is reported' },
  summary: {
    icon: FileTextIcon,
    title: 'Evening Summary',
    detail: `The day's reports, at ${formatClock(SUMMARY_HOUR, 0)}`,
  },
  news: { icon: MegaphoneIcon, title: 'App news' },
};

/** "Home · 5:00 PM" */
export const sourceLine = (item, today) =>
  `${item.areaName ?? KINDS[item.kind].title} · ${momentLabel(item.sentAt, today)}`;
