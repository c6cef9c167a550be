// Judges what .ci/phone builds.
import assert from 'node:assert/strict';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 5_000_000;

// Each pattern captures a method's name and its parameters.
const MODULE_SOURCES = {
  android: {
    spec: 'NativeStartAudioSpec.java',
    declared: /abstract void (\w+)\((.*)\);/g,
    source: 'android/app/src/main/java/app/offblocks/audio/StartAudioModule.kt',
    defined: /override fun (\w+)\((.*)\)/g,
    parameterType: /\b(?:[Dd]ouble|Promise)\b/g,
  },
  ios: {
    spec: 'OffblocksSpecs.h',
    declared: /- \(void\)(?!emit|setEventEmitter)(\w+)([^;]*);/g,
    source: 'ios/Offblocks/Audio/OFBStartAudio.mm',
    defined: /- \(void\)(\w+)([^{]*)\{/g,
    parameterType: /\w*:\([^)]+\)/g,
  },
};

const read = file => readFileSync(file, 'utf8');
const readJson = file => JSON.parse(read(file));

function autolinking(configFile) {
  const linked = readJson(configFile).dependencies;
  const libraries = Object.keys(readJson('package.json').dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(
        entry => entry === 'android' || entry.endsWith('.podspec'),
      ),
  );
  assert.ok(libraries.length > 0, 'Found no native library');
  for (const name of libraries) {
    const {android, ios} = linked[name]?.platforms ?? {};
    assert.ok(android && ios, `${name} is not linked on both platforms`);
  }
  console.log(`autolinking: ${libraries.length} libraries on both platforms`);
}

function codegen(platform, folder) {
  const {spec, declared, source, defined, parameterType} =
    MODULE_SOURCES[platform];
  const signatures = (file, pattern) =>
    [...read(file).matchAll(pattern)].map(([, name, parameters]) => {
      const types = parameters.match(parameterType) ?? [];
      return `${name}(${types.join().toLowerCase()})`;
    });

  const specFile = readdirSync(folder, {recursive: true}).find(
    file => path.basename(file) === spec,
  );
  assert.ok(specFile, `Codegen wrote no ${spec}`);
  const wanted = signatures(path.join(folder, specFile), declared);
  const written = signatures(source, defined);
  assert.ok(wanted.length > 0, `${spec} declares no method`);
  for (const signature of wanted) {
    assert.ok(written.includes(signature), `${source} lacks ${signature}`);
  }
  console.log(`${platform} codegen: ${wanted.length} methods, all implemented`);
}

function bundle(platform, file) {
  const bytes = statSync(file).size;
  const bytecodeBytes = statSync(`${file}.hbc`).size;
  console.log(
    `${platform} bundle: ${bytes} bytes of JavaScript, ${bytecodeBytes} of bytecode`,
  );
  assert.ok(bytes <= MAX_BUNDLE_BYTES, `Over ${MAX_BUNDLE_BYTES} bytes`);

  const sources = readJson(`${file}.map`).sources.map(source =>
    path.relative('.', source),
  );
  assert.ok(sources.includes('src/App.tsx'), 'The bundle lacks the app');
  const strays = sources.filter(source => /^(dev|test|bench)\//.test(source));
  assert.deepEqual(strays, [], `The bundle holds ${strays.join(', ')}`);
}

const [check, ...args] = process.argv.slice(2);
({autolinking, codegen, bundle})[check](...args);
