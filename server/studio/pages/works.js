import { Router } from "express";
import { DAY, HOUR } from "../../../core/clock.js";
import { findArtist } from "../../catalogue/artists.js";
import { WORK_TEXT_LIMITS, workText } from "../../catalogue/workText.js";
import { found } from "../../errors/index.js";
import { createRateLimit } from "../../limits/rateLimit.js";
import { choicesOf, WORK_LANGUAGES } from "../choices.js";
import { artistOf, handleForm, idOf, readForm, Refusal } from "../forms.js";
import { render } from "../render.js";
import { createSubmissionActions } from "../submissionActions.js";
import { findSubmission, listSubmissions } from "../submissions.js";
import { MAX_UPLOAD_BYTES } from "../uploadFiles.js";
import { listUploads } from "../uploadQueries.js";

const LIMITS = { ...WORK_TEXT_LIMITS, file: MAX_UPLOAD_BYTES };
const UPLOADS_PER_DAY = { name: "studio uploads", max: 100, windowMs: DAY };
// Long enough to watch the longest work through.
const WATCH_LINK_MS = 5 * HOUR;

export function workPages(studio) {
  const { db, clock, media, files } = studio;
  const actions = createSubmissionActions(studio);
  const uploadsPerDay = createRateLimit(studio, UPLOADS_PER_DAY);

  function renderForm(response, view, values, data) {
    const languages = choicesOf(
      "language",
      [...WORK_LANGUAGES, values.sourceLang],
      response.locals.locale,
    );
    render(response, view, { values, languages, limits: LIMITS, media, ...data });
  }

  async function showAll(_request, response) {
    const artist = await findArtist(db, artistOf(response));
    render(response, "works", { artist, media, submissions: await listSubmissions(db, artist.id) });
  }

  const showNew = (_request, response) =>
    renderForm(response, "submit", { sourceLang: response.locals.locale });

  async function showOne(request, response) {
    const submission = found(await findSubmission(db, artistOf(response), idOf(request)));
    const { mediaKey, files: videos } = submission.work ?? {};
    const video =
      videos && media.signedLink(mediaKey, videos.phone.name, clock.now(), WATCH_LINK_MS);
    renderForm(response, "work", submission, {
      submission,
      video,
      saved: "saved" in request.query,
    });
  }

  async function showProgress(_request, response) {
    const converting = (await listUploads(db, artistOf(response))).filter(
      ({ failure }) => !failure,
    );
    response.answer(200, Object.fromEntries(converting.map(({ id, progress }) => [id, progress])));
  }

  async function receive(request, response, keep) {
    await uploadsPerDay.take(artistOf(response)).catch((error) => {
      throw error.status === 429 ? new Refusal({ file: "tooManyUploads" }, 429) : error;
    });
    await files.receive(request, response, (file) => keep(readForm(workText, request.body), file));
    return "/studio";
  }

  const submit = (request, response) =>
    receive(request, response, (text, file) => actions.submit(artistOf(response), text, file));

  async function resubmit(request, response) {
    const artistId = artistOf(response);
    const { id } = found(await findSubmission(db, artistId, idOf(request)));
    return receive(request, response, (text, file) => actions.resubmit(artistId, id, text, file));
  }

  async function edit(request, response) {
    await actions.edit(artistOf(response), idOf(request), readForm(workText, request.body));
    return `/studio/works/${idOf(request)}?saved`;
  }

  async function withdraw(request, response) {
    await actions.withdraw(artistOf(response), idOf(request));
    return "/studio";
  }

  return Router()
    .get("/", showAll)
    .get("/progress", showProgress)
    .get("/submit", showNew)
    .post("/submit", handleForm(showNew, submit))
    .get("/works/:id", showOne)
    .post("/works/:id", handleForm(showOne, edit))
    .post("/works/:id/resubmit", handleForm(showOne, resubmit))
    .post("/works/:id/withdraw", handleForm(showOne, withdraw));
}
