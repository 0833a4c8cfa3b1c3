// Fails unless React Native's CLI finds both native projects, and both halves of each native library.
import { execFileSync } from 'node:child_process';

const { project, dependencies } = JSON.parse(
  execFileSync('node_modules/.bin/react-native', ['config'], { encoding: 'utf8' }),
);

for (const platform of ['android', 'ios']) {
  if (!project[platform]) {
    throw new Error(`react-native config found no ${platform} project.`);
  }
  const unlinkedNames = Object.keys(dependencies).filter(
    (name) => !dependencies[name].platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`);
  }
}
console.log(`${Object.keys(dependencies).length} native libraries autolink on Android and iOS`);
