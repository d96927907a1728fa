import { randomUUID } from "node:crypto";
import { readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import multer, { diskStorage } from "multer";
import { DAY } from "../../core/clock.js";
import { Refusal } from "./forms.js";
import { uploadExists } from "./uploadQueries.js";

// Ten gigabytes by either way of counting them.
export const MAX_UPLOAD_BYTES = 10 * 2 ** 30;
const MAX_FIELD_BYTES = 64 * 2 ** 10;
const MAX_FIELDS = 8;

function blame(error) {
  if (error.code === "LIMIT_FILE_SIZE") return new Refusal({ file: "fileTooLarge" }, 413);
  if (error.code === "LIMIT_FIELD_VALUE") return new Refusal({ description: "tooLong" });
  // A failed system call is our disk's fault; anything else is the request's.
  return error.syscall ? error : new Refusal({ file: "interrupted" });
}

/** The folder in which uploads wait to be converted. */
export function createUploadFiles({ db, media }, maxBytes = MAX_UPLOAD_BYTES) {
  const folder = join(media.dir, ".uploads");
  const pathOf = (id) => join(folder, id);
  const remove = (id) => rm(pathOf(id), { force: true });

  const storage = diskStorage({
    destination: folder,
    filename: (_request, _file, done) => done(null, randomUUID()),
    flush: true,
  });
  const limits = { fileSize: maxBytes, files: 1, fields: MAX_FIELDS, fieldSize: MAX_FIELD_BYTES };
  const readParts = promisify(multer({ storage, limits, defParamCharset: "utf8" }).single("file"));

  return {
    pathOf,
    remove,

    /** Streams the form's file, if it has one, to disk. It is kept only if `keep` accepts it. */
    async receive(request, response, keep) {
      if (request.get("Content-Length") > maxBytes + MAX_FIELDS * MAX_FIELD_BYTES) {
        response.set("Connection", "close");
        throw new Refusal({ file: "fileTooLarge" }, 413);
      }
      await readParts(request, response).catch((error) => Promise.reject(blame(error)));
      const file = request.file && {
        id: request.file.filename,
        name: request.file.originalname.replace(/\p{Cc}/gu, "").slice(0, 255),
      };
      try {
        await keep(file);
      } catch (error) {
        if (file && error instanceof Refusal) await remove(file.id);
        throw error;
      }
    },

    /** Removes what a process left behind when it was killed in the middle of an upload. */
    async prune(now) {
      for (const id of await readdir(folder)) {
        const stats = await stat(pathOf(id)).catch(() => null);
        if (stats?.mtimeMs < now - DAY && !(await uploadExists(db, id))) await remove(id);
      }
    },
  };
}
