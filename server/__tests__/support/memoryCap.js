// Loaded into a program with --import. Node's heap limit does not count
// buffers, so this fails the program if the whole process ever grew too large.
const CAP_KB = 384 * 1024;

process.on('exit', () => {
  if (process.resourceUsage().maxRSS > CAP_KB) {
    process.exitCode = 70;
  }
});
