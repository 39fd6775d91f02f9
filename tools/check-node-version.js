// Plain JavaScript, because a Node version that fails this check cannot run TypeScript.
const REQUIRED_MAJOR_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) < REQUIRED_MAJOR_VERSION) {
  console.error(
    `Village Planner needs Node ${REQUIRED_MAJOR_VERSION} or later, but this is Node ${process.versions.node}.`,
  );
  process.exit(1);
}
