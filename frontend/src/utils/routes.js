/**
 * The arguments of `navigation.navigate` for a screen of a `tab`. Where the present stack has that
 * screen too it opens there, so that Back returns to what opened it.
 */
export const findRoute = (navigation, tab, screen, params) =>
    navigation.getState().routeNames.includes(screen)
        ? [screen, params, { pop: true }]
        : [tab, { screen, params, initial: false, pop: true }];

export const openInTab = (navigation, tab, screen, params) =>
    navigation.navigate(...findRoute(navigation, tab, screen, params));
