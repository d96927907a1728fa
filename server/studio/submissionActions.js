import { updateArtwork } from "../catalogue/queries.js";
import { found } from "../errors/index.js";
import { lockReview, storeReview } from "../review/queries.js";
import { Refusal } from "./forms.js";
import { findSubmission } from "./submissions.js";
import {
  clearFailure,
  deleteUpload,
  insertUpload,
  lockArtist,
  updateUploadText,
} from "./uploadQueries.js";

/** What an artist can do with their submissions. */
export function createSubmissionActions({ db, clock, files, queue }) {
  function change(artistId, id, ability, act) {
    return db.transaction(async (tx) => {
      await lockArtist(tx, artistId);
      const submission = found(await findSubmission(tx, artistId, id));
      const { work } = submission;
      const decidedSince =
        work && (await lockReview(tx, work.id)).reviewStatus !== work.reviewStatus;
      if (decidedSince || !submission[ability]) throw new Refusal({ form: "statusChanged" }, 409);
      return act(tx, submission);
    });
  }

  async function addUpload(tx, upload) {
    await insertUpload(tx, upload, clock.now());
    await queue.add(tx, upload.file.id);
  }

  const askForReview = (tx, work) => storeReview(tx, work.id, { status: "pending" }, clock.now());

  return {
    async submit(artistId, text, file) {
      if (!file) throw new Refusal({ file: "noFile" });
      await db.transaction((tx) => addUpload(tx, { artistId, text, file }));
      queue.wake();
    },

    edit: (artistId, id, text) =>
      change(artistId, id, "canEdit", async (tx, { work, upload, status }) => {
        if (upload) return updateUploadText(tx, upload.id, text);
        await updateArtwork(tx, work.id, text);
        const changed = Object.keys(text).some((field) => text[field] !== work[field]);
        if (changed && status === "approved") await askForReview(tx, work);
      }),

    async resubmit(artistId, id, text, file) {
      await change(artistId, id, "canResubmit", async (tx, { work, upload, needsFile }) => {
        if (!file && needsFile) throw new Refusal({ file: "noFile" });
        if (file && work?.type === "realtime") throw new Refusal({ form: "statusChanged" }, 409);
        if (file) {
          if (upload) await deleteUpload(tx, upload.id);
          await addUpload(tx, { artistId, artworkId: work?.id, text, file });
        } else if (upload) {
          await updateUploadText(tx, upload.id, text);
          await clearFailure(tx, upload.id);
          await queue.add(tx, upload.id);
        } else {
          await updateArtwork(tx, work.id, text);
          await askForReview(tx, work);
        }
      });
      queue.wake();
    },

    async withdraw(artistId, id) {
      const discarded = await change(artistId, id, "canWithdraw", async (tx, { work, upload }) => {
        if (upload) await deleteUpload(tx, upload.id);
        else await storeReview(tx, work.id, { status: "withdrawn", byArtist: true }, clock.now());
        return upload;
      });
      if (discarded) await files.remove(discarded.id);
    },
  };
}
