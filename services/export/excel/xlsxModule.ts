// Import syntax makes the bundler choose the library's ES module build. Unlike the CommonJS
// build, it omits the code page tables, which only files older than Excel 97 need.
export { read, SSF, utils, write } from "xlsx";
