import { subMinutes } from 'date-fns';
import { and, eq, isNull } from 'drizzle-orm';

import { messages } from '../../src/db/schema/messages.ts';
import { insertMessage } from '../../src/modules/messages/send.ts';
import type { SeedContext } from './context.ts';
import { RAILFAN_HANDLE } from './users.ts';

type DemoMessage = readonly [
  sender: 'user' | 'team',
  ageMinutes: number,
  text: string,
];

// prettier-ignore
const THREADS: Readonly<Record<string, readonly DemoMessage[]>> = {
  [RAILFAN_HANDLE]: [
    ['user', 2950, 'Is there a way to log a unit that was mid-train? I had a UP motor about 80 cars back.'],
    ['team', 2890, 'There is. Add it like any other unit, then tap its chip and mark it as a DPU.'],
    ['user', 2880, 'Perfect, thanks!'],
    ['user', 210, 'One more: could you add the Marion Union Station railcam to the list?'],
    ['team', 55, "Good idea, it's on our list. Until then, type its name and drop the pin on the depot."],
  ],
  cajon_carlos: [
    ['user', 18, 'The map shows only two tracks at Cajon Summit, but there are three now. Can that be fixed?'],
  ],
  ashland_amy: [
    ['user', 1500, 'I logged the wrong direction on the Auto Train. Do I have to delete it?'],
    ['team', 1440, 'No need. Open the sighting, choose Edit and change the direction.'],
    ['user', 130, 'That worked. Love the app!'],
  ],
  twin_cities_tom: [
    ['user', 5900, 'Do followers-only sightings count toward giveaways?'],
    ['team', 5800, 'They do. Every published sighting counts.'],
  ],
};

/** Only the last message of each thread is unread. */
export async function seedMessages(context: SeedContext): Promise<void> {
  const { transaction, now, random, moderator, getUser } = context;
  for (const [handle, threadMessages] of Object.entries(THREADS)) {
    const userId = getUser(handle).id;
    for (const [sender, ageMinutes, text] of threadMessages) {
      const isTeam = sender === 'team';
      const createdAt = subMinutes(now, ageMinutes);
      await transaction
        .update(messages)
        .set({ readAt: createdAt })
        .where(and(eq(messages.userId, userId), isNull(messages.readAt)));
      await insertMessage(
        transaction,
        { userId, viewerId: isTeam ? moderator.id : userId, isTeam },
        { id: random.createId(), text },
        createdAt
      );
    }
  }
}
