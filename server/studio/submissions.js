import { findOwnWork, listOwnWorks } from "../results/queries.js";
import { findUpload, listUploads, workMadeFrom } from "./uploadQueries.js";

/** What the studio shows as one thing: a work, an upload on its way to being one, or both. */
function submissionOf(work, upload) {
  const { title, description, sourceLang } = upload ?? work;
  const uploadStatus = upload?.failure ? "failed" : "converting";
  const status = upload ? uploadStatus : work.reviewStatus;
  return {
    id: (work ?? upload).id,
    title,
    description,
    sourceLang,
    status,
    submittedAt: upload?.createdAt ?? work.submittedAt,
    work,
    upload,
    // What walls show has been reviewed, so only the operator changes a live work.
    canEdit: status !== "live",
    canResubmit: ["failed", "rejected", "withdrawn"].includes(status),
    canWithdraw: !["live", "withdrawn"].includes(status),
    needsFile: status === "failed" && upload.failure !== "server",
  };
}

export async function listSubmissions(db, artistId) {
  const uploads = await listUploads(db, artistId);
  const works = await listOwnWorks(db, artistId);
  const replacing = new Map(uploads.map((upload) => [upload.artworkId, upload]));
  return [
    ...uploads.filter((upload) => !upload.artworkId).map((upload) => submissionOf(null, upload)),
    ...works.map((work) => submissionOf(work, replacing.get(work.id))),
  ];
}

/** An upload's id still finds the work that it became, so a page left open can still be saved. */
export async function findSubmission(db, artistId, id) {
  const upload = await findUpload(db, artistId, id);
  const workId = upload?.artworkId ?? (await workMadeFrom(db, artistId, id))?.id ?? id;
  const work = await findOwnWork(db, artistId, workId);
  return (work || upload) && submissionOf(work, upload);
}
