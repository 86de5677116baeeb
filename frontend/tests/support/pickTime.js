import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Chooses a time in a DateTimeField. With no `time`, the picker is left without a choice. */
export const pickTime = async (label, time) => {
    const open = jest
        .spyOn(DateTimePickerAndroid, 'open')
        .mockImplementation(({ onValueChange }) => time && onValueChange({}, new Date(time)));
    const toggle = () => act(async () => fireEvent.press(screen.getByLabelText(label)));
    await toggle();
    open.mockRestore();
    if (Platform.OS === 'android') return;

    const wheels = screen.UNSAFE_getByType(DateTimePicker);
    if (time) await act(async () => wheels.props.onValueChange({}, new Date(time)));
    await toggle();
};
