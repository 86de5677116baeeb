import { act, fireEvent, screen } from '@testing-library/react-native';

/** Does `action`, and lets the app finish all that waits for no timer. */
export const settle = (action) => act(async () => void action?.());

export const control = (name, role = 'button') => screen.getByRole(role, { name });

export const press = async (name, role = 'button') => {
    const found = await screen.findByRole(role, { name });
    await settle(() => fireEvent.press(found));
};

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
