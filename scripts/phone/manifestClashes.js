// What stops Android's manifest merger, as far as it shows without Gradle.

// Google's, JetBrains' and Meta's libraries leave an app's own settings alone.
const PLATFORM_GROUPS = /^(androidx|com\.android|com\.facebook|com\.google|org\.jetbrains)\b/;
const GRADLE_DEPENDENCY = /^\s*(?:api|implementation|runtimeOnly)\b[^'"\n]*['"]([\w.-]+:[\w.-]+)/gm;

const nameOf = (element) => element.$?.['android:name'];

// The merger matches an element by its tag and name, and there is one application.
const findTwin = (tag, element, candidates = []) =>
    tag === 'application'
        ? candidates[0]
        : candidates.find((other) => nameOf(other) && nameOf(other) === nameOf(element));

/** The attributes that a library sets otherwise than the app. Both are as xml2js reads them. */
export const findManifestClashes = (ours, theirs, place = 'manifest') => {
    if (['remove', 'replace'].includes(ours.$?.['tools:node'])) return [];
    const overruled = ours.$?.['tools:replace']?.split(/\s*,\s*/) ?? [];
    const own = Object.entries(theirs.$ ?? {})
        .filter(([name]) => name.startsWith('android:') && !overruled.includes(name))
        .filter(([name, value]) => (ours.$?.[name] ?? value) !== value)
        .map(([name, value]) => `${place} has ${name}="${value}", ours "${ours.$[name]}"`);

    const inner = Object.entries(theirs)
        .filter(([, elements]) => Array.isArray(elements))
        .flatMap(([tag, elements]) =>
            elements.flatMap((element) => {
                const twin = findTwin(tag, element, ours[tag]);
                return twin ? findManifestClashes(twin, element, nameOf(element) ?? tag) : [];
            })
        );
    return [...own, ...inner];
};

/** The third-party libraries that a Gradle file would download, whose manifests can't be read here. */
export const findUnseenLibraries = (gradleFile) =>
    [...gradleFile.matchAll(GRADLE_DEPENDENCY)]
        .map(([, library]) => library)
        .filter((library) => !PLATFORM_GROUPS.test(library));
