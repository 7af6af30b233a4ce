import { counted } from '../wording';
import type { Risk } from './standing';
import type { Week } from './weeks';

export const AT_RISK_ALERT_TIME = '09:00';

export interface Wording {
  title: string;
  body: string;
}

function riskAndWaysOut(risk: Risk, shortfall: number): Wording {
  const sessions = counted(shortfall, 'session');
  switch (risk) {
    case 'add-a-day':
      return {
        title: 'Add a day this week',
        body: `You need ${sessions}, more than your training days left. Add a day, or cover one with a skip, a holiday or a pause.`,
      };
    case 'last-chance':
      return {
        title: 'Last chance this week',
        body: `You need ${sessions}, with no day to spare. Train, or cover a day with a skip, a holiday or a pause.`,
      };
    case 'out-of-reach':
      return {
        title: 'This week is out of reach',
        body: `You need ${sessions}, and there are too few days left. A skip, a holiday or a pause covers only the days still to come. Next week starts fresh.`,
      };
  }
}

export function describeOwnRisk(risk: Risk, { shortfall, warmUp }: Week): Wording {
  const { title, body } = riskAndWaysOut(risk, shortfall);
  if (!warmUp) return { title, body };
  const needs = `You need ${counted(shortfall, 'session')} to start a streak this week`;
  const advice = {
    'add-a-day': `${needs}, and any day counts.`,
    'last-chance': `${needs}, with no day to spare.`,
    'out-of-reach': `Too few days are left for ${counted(shortfall, 'more session')}.`,
  }[risk];
  return { title, body: `${advice} It is your warm-up week, so there is nothing to lose.` };
}

export function describePartnerRisk(risk: Risk, shortfall: number, name: string): Wording {
  const needs = `${name} needs ${counted(shortfall, 'more session')}`;
  switch (risk) {
    case 'add-a-day':
      return { title: `${name}'s week is at risk`, body: `${needs} and has to add a day. A nudge may help.` };
    case 'last-chance':
      return { title: `Last chance for ${name}`, body: `${needs}, with no day to spare. A nudge may help.` };
    case 'out-of-reach':
      return {
        title: `${name}'s week is out of reach`,
        body: `${needs}, with too few days left. Say hello.`,
      };
  }
}
