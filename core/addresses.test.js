import assert from "node:assert/strict";
import { test } from "node:test";
import { isSecureAddress } from "./addresses.js";

test("only https, or plain http to this machine, is a secure address", () => {
  const secure = [
    "https://art.example",
    "http://localhost:3000",
    "http://127.0.0.1/api",
    "http://[::1]:80",
  ];
  const insecure = [
    "http://art.example",
    "http://localhost.art.example",
    "http://localhost@art.example",
    "",
    undefined,
  ];
  assert.deepEqual([...secure, ...insecure].filter(isSecureAddress), secure);
});
