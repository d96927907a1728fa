// The phone's file calls block, so a long walk stops this often to let the screen draw.
const WORKS_PER_BREATH = 40;

/** Reads works from their folders, and sends any that is no longer whole back to the queue. */
export function createInspection({ clock, shelf, folders }) {
  const opening = new Set();

  async function walk(items, visit) {
    for (const [position, item] of items.entries()) {
      await visit(item);
      if ((position + 1) % WORKS_PER_BREATH === 0)
        await new Promise((done) => clock.after(0, done));
    }
  }

  async function measure(entries) {
    const received = {};
    await walk(entries, async ({ artworkId }) => {
      received[artworkId] = await folders.bytesReceived(artworkId);
    });
    delete received[shelf.activity.getState().activeId];
    shelf.noteReceived(received);
  }

  async function repair(downloads) {
    await measure(downloads);
    shelf.requeue(downloads);
  }

  return {
    repair,

    /** Puts each work's record and file addresses in `activity.opened`, unless they are there. */
    async open(ids) {
      const { opened } = shelf.activity.getState();
      const unread = ids.filter((id) => !opened[id] && !opening.has(id));
      if (unread.length === 0) return;
      unread.forEach((id) => opening.add(id));

      const works = {};
      const broken = [];
      await walk(unread, async (id) => {
        const download = shelf.read().index[id];
        works[id] = { artwork: await folders.readRecord(id) };
        if (!download) return;
        const whole = works[id].artwork && (await folders.isWhole(download));
        if (whole) Object.assign(works[id], await folders.urisOf(download));
        else broken.push(download);
      }).finally(() => unread.forEach((id) => opening.delete(id)));

      await repair(broken);
      // A transfer that finished meanwhile knows better.
      shelf.noteOpened({ ...works, ...shelf.activity.getState().opened });
    },

    /** Holds every file's length against the index and the queue. */
    async checkAll() {
      await measure(shelf.read().queue);
      const broken = [];
      await walk(Object.values(shelf.read().index), async (download) => {
        if (!(await folders.isWhole(download))) broken.push(download);
      });
      await repair(broken);
    },

    /** Deletes the folders of works that are on the shelf no more. */
    async sweep() {
      const kept = shelf.ids();
      await walk(
        (await folders.listIds()).filter((id) => !kept.has(id)),
        folders.remove,
      );
    },
  };
}
