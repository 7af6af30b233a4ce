import { appPaths } from '@fitness/core';
import { type Mail, linkTo } from '../../platform/mail';
import type { Settings } from '../../platform/settings';
import type { News } from './news';
import { unsubscribePath } from './unsubscribing';

export function letterOf(settings: Settings, news: News[], unsubscribeToken: string): Omit<Mail, 'to'> {
  const unsubscribeUrl = linkTo(settings, unsubscribePath(unsubscribeToken));
  const footer = unsubscribeUrl
    ? `Choose what you hear about: ${linkTo(settings, appPaths.notificationSettings)}\nStop these e-mails: ${unsubscribeUrl}`
    : 'Open the app to see more. You can stop these e-mails there, under Settings, Notifications.';
  return {
    subject: `${news[0]?.title}${news.length > 1 ? `, and ${news.length - 1} more` : ''}`,
    paragraphs: [
      ...news.map(({ title, body, path }) =>
        [title, body, linkTo(settings, path)].filter(Boolean).join('\n'),
      ),
      `-- \nFitness Accountability\n${footer}`,
    ],
    unsubscribeUrl,
  };
}
