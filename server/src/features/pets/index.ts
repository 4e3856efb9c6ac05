import { readId } from '../../http/input';
import type { Feature } from '../feature';
import { readPut } from '../sync/requests';
import { writeRecord } from '../sync/write';
import { deletePet } from './deletePet';
import { listPets, readPet } from './queries';
import { savePet } from './savePet';

export const petsFeature: Feature = {
  routes(app, parts) {
    const { db } = parts;

    app.get('/pets', async (c) =>
      c.json({ items: await listPets(db, c.get('member').id), nextCursor: null }),
    );

    app.put('/pets/:petId', async (c) => {
      const petId = readId(c, 'petId');
      await savePet(parts, petId, await readPut(c, 'pet'));
      return c.json(await readPet(db, c.get('member').id, petId));
    });

    app.put('/pets/:petId/passing', async (c) => {
      await writeRecord(parts, await readPut(c, 'passing'));
      return c.json(await readPet(db, c.get('member').id, readId(c, 'petId')));
    });

    app.delete('/pets/:petId', async (c) => {
      const id = readId(c, 'petId');
      await deletePet(parts, c.get('member').id, id);
      return c.json({ id, deletedAt: new Date().toISOString() });
    });
  },
};
