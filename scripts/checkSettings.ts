import {settingProblems} from './deploySettings';

// The Firebase CLI runs this before a deploy, and names the project.
const problems = settingProblems('.', process.env.GCLOUD_PROJECT);
if (problems.length > 0) {
  console.error([...problems, 'See docs/deploying.md.'].join('\n'));
  process.exitCode = 1;
}
