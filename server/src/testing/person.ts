import { randomUUID } from 'node:crypto';
import type { CheckInInput, Place, RouteRequest, RouteResponse, Routine } from '@fitness/core';
import { type Clock, isoOf } from '../platform/clock';
import { Client } from './client';
import { makePhoto } from './photos';

export const GYM = { lat: 52.52, lng: 13.405 };

export const MON_WED_FRI: Routine = {
  trainingDays: [1, 3, 5],
  sessionsPerWeek: 3,
  reminderTime: '18:00',
  paused: false,
};

let usualPhoto: Promise<Buffer> | undefined;

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

export function northOfGym(metres: number): typeof GYM {
  return { ...GYM, lat: GYM.lat + metres / METRES_PER_DEGREE_OF_LATITUDE };
}

/** A server under `DEMO_SIGN_IN`, in this process or another. */
export interface Host {
  readonly url: string;
  readonly clock: Clock;
}

export type Profile = { email?: string } & RouteRequest<'updateMe'>['body'];

/** A signed-in user. */
export class Person extends Client {
  private constructor(
    private readonly server: Host,
    override readonly token: string,
    readonly id: string,
    readonly email: string,
  ) {
    super(server, token);
  }

  static async signIn(
    server: Host,
    { email = `${randomUUID()}@example.com`, ...profile }: Profile = {},
  ): Promise<Person> {
    const { token, user } = await new Client(server).call('signInAsDemo', { body: { email } });
    const person = new Person(server, token, user.id, email);
    if (Object.keys(profile).length > 0) await person.call('updateMe', { body: profile });
    return person;
  }

  /** Monday, Wednesday and Friday, unless changed. */
  async saveRoutine(changes: Partial<Routine> = {}): Promise<void> {
    await this.call('saveRoutine', { body: { ...MON_WED_FRI, ...changes } });
  }

  /** 150 m around `GYM`, unless changed. */
  async savePlace(changes: Partial<Place> = {}): Promise<Place> {
    const place = { id: randomUUID(), name: 'Iron Works', ...GYM, radiusM: 150, ...changes };
    await this.call('createPlace', { body: place });
    return place;
  }

  async uploadPhoto(file?: Uint8Array): Promise<string> {
    return (await this.call('uploadPhoto', { file: file ?? (await (usualPhoto ??= makePhoto())) })).photoKey;
  }

  /** Returns its key. */
  async setProfilePhoto(file?: Uint8Array): Promise<string> {
    await this.call('setProfilePhoto', { file: file ?? (await (usualPhoto ??= makePhoto())) });
    return /photos\/([\w-]+)/.exec((await this.call('getMe')).avatarUrl!)![1]!;
  }

  /** A check-in at `GYM`, captured now, with its photo uploaded. */
  async draftCheckIn(changes: Partial<CheckInInput> = {}): Promise<CheckInInput> {
    return {
      id: randomUUID(),
      ...GYM,
      accuracyM: 10,
      capturedAt: isoOf(this.server.clock.nowMs()),
      ...changes,
      photoKey: changes.photoKey ?? (await this.uploadPhoto()),
    };
  }

  async checkIn(changes: Partial<CheckInInput> = {}): Promise<RouteResponse<'createCheckIn'>> {
    return this.call('createCheckIn', { body: await this.draftCheckIn(changes) });
  }
}
