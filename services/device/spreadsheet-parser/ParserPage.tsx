"use dom";

import type { DOMProps } from "expo/dom";
import { useEffect, useRef } from "react";

import { type ParseJob, runParseJob } from "./runParseJob";

/** Expo bundles this file as a web page, and replaces it with a web view in the app. */
export default function ParserPage(job: ParseJob & { dom: DOMProps }) {
  // Expo sends the props again after the page loads and on each render of the parent.
  const initialJob = useRef(job);
  useEffect(() => void runParseJob(initialJob.current), []);
  return null;
}
