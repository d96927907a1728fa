import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, describe, test } from "node:test";
import { isBlurhashValid } from "blurhash";
import {
  cornersOf,
  ffmpeg,
  inspect,
  needsFfmpeg,
  RUST,
  SEA,
  twoColours,
} from "../../test/importing/clips.js";
import { convertVideo } from "./convertVideo.js";

const scratch = await mkdtemp(join(tmpdir(), "oriel-import-"));
after(() => rm(scratch, { recursive: true }));

async function clip(name, line) {
  await ffmpeg(line, join(scratch, name));
  return join(scratch, name);
}

function assertNear(actual, expected, tolerance = 10) {
  const near = actual.every((part, index) => Math.abs(part - expected[index]) <= tolerance);
  assert.ok(near, `${actual} is not near ${expected}`);
}

/** Converts, and checks what must hold for every result. */
async function convert(file, options) {
  const manifest = await convertVideo({ file, mediaDir: scratch, ...options });
  const pathOf = (name) => join(scratch, manifest.mediaKey, name);
  const wall = await inspect(pathOf("wall.mp4"));
  const { codec_name, pix_fmt, sample_aspect_ratio, color_transfer, side_data_list } = wall.video;
  assert.deepEqual(
    [codec_name, pix_fmt, sample_aspect_ratio, color_transfer, side_data_list],
    ["h264", "yuv420p", "1:1", "bt709", undefined],
  );
  const content = await readFile(pathOf("wall.mp4"));
  assert.ok(content.indexOf("moov") < content.indexOf("mdat"), "the index comes first");
  assert.equal(manifest.files.wall.sha256, hash("sha256", content));
  return { ...manifest, pathOf, wall, corners: await cornersOf(pathOf("wall.mp4")) };
}

describe("what artists deliver becomes upright, undistorted 8-bit H.264", needsFfmpeg, () => {
  test("a phone clip tagged 90°, with its index at the end and a place in its metadata", async () => {
    const level = await clip("level.mp4", `${twoColours()} -f lavfi -i sine=d=1`);
    const file = await clip("phone.mov", `-i ${level} -c copy -metadata location=+37.56+126.97/`);
    // FFmpeg's option for this differs between versions, so the track's matrix is set here.
    const content = await readFile(file);
    const matrix = content.indexOf("tkhd") + 44;
    [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
      content.writeInt32BE(value, matrix + index * 4),
    );
    await writeFile(file, content);
    assert.match((await inspect(file)).text, /126\.97/);

    const { width, height, hasAudio, corners, wall } = await convert(file);
    assert.deepEqual([width, height, hasAudio, wall.audio.codec_name], [54, 96, true, "aac"]);
    assertNear(corners.topRight, RUST);
    assertNear(corners.bottomLeft, SEA);
    assert.doesNotMatch(wall.text, /126\.97/);
  });

  test("641×361 ProRes 4444, whose transparency falls on black", async () => {
    const halfClear =
      "-vf format=rgba,colorchannelmixer=aa=0.5 -c:v prores_ks -pix_fmt yuva444p10le";
    const result = await convert(
      await clip("master.mov", `${twoColours({ size: "641x361" })} ${halfClear}`),
    );
    assert.deepEqual([result.width, result.height, result.durationMs], [640, 360, 1000]);
    assertNear(result.corners.topLeft, [100, 30, 15]);
  });

  for (const transfer of ["smpte2084", "arib-std-b67"]) {
    test(`10-bit HDR HEVC (${transfer}) keeps its colours`, async () => {
      const toHdr = `zscale=tin=bt709:pin=bt709:t=${transfer}:p=bt2020:m=bt2020nc:r=tv:npl=203`;
      const tags = `-color_trc ${transfer} -color_primaries bt2020 -colorspace bt2020nc`;
      const line = `${twoColours()} -vf format=gbrp,${toHdr},format=yuv420p10le -c:v libx265 ${tags}`;
      const { corners } = await convert(await clip(`${transfer}.mp4`, line));
      assertNear(corners.topLeft, RUST, 20);
      assertNear(corners.topRight, SEA, 20);
    });
  }

  test("non-square pixels, in a stream with no duration in its header", async () => {
    const file = join(scratch, "recording");
    await writeFile(
      file,
      await ffmpeg(`${twoColours({ seconds: 2 })} -vf setsar=2 -c:v libvpx -live 1 -f webm -`),
    );
    assert.ok(Number.isNaN((await inspect(file)).seconds));
    const { width, height, durationMs } = await convert(file);
    assert.deepEqual([width, height, durationMs], [192, 54, 2000]);
  });

  test("a picture wider than 4K is brought down, and phones get a file of their own", async () => {
    const line = `${twoColours({ size: "4096x128", rate: 2 })} -vf scale=out_color_matrix=bt709 -pix_fmt yuv420p`;
    const { width, height, files, pathOf } = await convert(await clip("frieze.mp4", line));
    const { video } = await inspect(pathOf(files.phone.name));
    assert.deepEqual([width, height, video.width, video.height], [3840, 120, 1920, 60]);
    assertNear((await cornersOf(pathOf(files.phone.name))).topLeft, RUST, 5);
  });

  test("a long work gets a smaller 15-second preview, pictures and a placeholder", async () => {
    const progress = [];
    const file = await clip("-a name: 100%d 비단.mp4", twoColours({ seconds: 20 }));
    const result = await convert(file, { onProgress: (share) => progress.push(share) });

    const preview = await inspect(result.pathOf(result.files.preview.name));
    assert.deepEqual([result.durationMs, preview.seconds, preview.video.width], [20_000, 15, 64]);
    assert.deepEqual(result.files.phone, result.files.wall);
    assert.deepEqual(await readdir(result.pathOf("")), [
      "poster.jpg",
      "preview.mp4",
      "thumb.jpg",
      "wall.mp4",
    ]);
    assertNear((await cornersOf(result.pathOf("thumb.jpg"))).topLeft, RUST, 6);
    assert.ok(isBlurhashValid(result.placeholder).result);
    assert.ok(progress.length > 1 && progress.at(-1) === 1);
  });
});

describe("a file that cannot be used leaves nothing behind", needsFfmpeg, () => {
  async function assertRefused(file, expected, options) {
    const mediaDir = await mkdtemp(join(scratch, "media-"));
    await assert.rejects(convertVideo({ file, mediaDir, ...options }), expected);
    assert.deepEqual(await readdir(mediaDir), []);
  }
  async function written(name, content) {
    await writeFile(join(scratch, name), content);
    return join(scratch, name);
  }

  test("text, sound alone, a still, a folder and no file at all", async () => {
    await assertRefused(await written("notes.mp4", "Dear curator,"), { code: "notVideo" });
    await assertRefused(await clip("song.m4a", "-f lavfi -i sine=d=1"), { code: "notVideo" });
    await assertRefused(await clip("still.gif", twoColours({ rate: 1 })), { code: "still" });
    await assertRefused(scratch, { code: "notVideo" });
    await assertRefused(join(scratch, "absent.mp4"), { code: "missing" });
  });

  for (const [name, flags] of [
    ["index-first.mp4", "-movflags +faststart"],
    ["index-last.mp4", "-an"],
    ["stream.mkv", "-an"],
    ["archive.avi", "-c:v mjpeg"],
    ["loop.gif", "-an"],
  ]) {
    test(`${name} cut short`, async () => {
      const whole = await readFile(await clip(name, `-f lavfi -i testsrc2=s=96x54:d=4 ${flags}`));
      await assertRefused(await written(name, whole.subarray(0, whole.length * 0.7)), {
        code: "cutShort",
      });
    });
  }

  test("a playlist, though the video that it names is good", async () => {
    await clip("other.ts", twoColours());
    const hls = "#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.ts\n#EXT-X-ENDLIST\n";
    await assertRefused(await written("list.m3u8", hls), { code: "notVideo" });
    await assertRefused(await written("list.mp4", "ffconcat version 1.0\nfile other.ts\n"), {
      code: "notVideo",
    });
  });

  test("a video of more than four hours", async () => {
    await assertRefused(await clip("vigil.mp4", twoColours({ seconds: 15_000, rate: 0.001 })), {
      code: "tooLong",
    });
  });

  test("a conversion that is called off", async () => {
    const stopper = new AbortController();
    const options = { signal: stopper.signal, onProgress: () => stopper.abort() };
    await assertRefused(await clip("withdrawn.mp4", twoColours()), { name: "AbortError" }, options);
  });
});
