import { useMemo } from 'react';
import { View } from 'react-native';
import { encode } from 'uqr';

import { useDirection } from '../../hooks/useDirection';
import { styles } from '../../styles/components/joining/QrCodeStyles';

// The standard's blank margin, without which a dark page would run into the code.
const QUIET_MODULES = 4;

// One view for each run of like modules, which makes half as many.
const toRuns = (row) => row.map(Number).join('').match(/0+|1+/g);

/** Black on white in either theme, and at most `size` points wide. */
const QrCode = ({ text, label, size }) => {
    const rows = useMemo(
        () => encode(text, { ecc: 'M', border: QUIET_MODULES }).data.map(toRuns),
        [text]
    );
    const unit = Math.floor(size / rows.length);
    const rowStyle = useDirection() === 'rtl' ? styles.unmirroredRow : styles.row;
    return (
        <View accessible role="img" aria-label={label} style={styles.code}>
            {rows.map((runs, y) => (
                <View key={y} style={rowStyle}>
                    {runs.map((run, x) => (
                        <View
                            key={x}
                            style={[
                                run[0] === '1' && styles.dark,
                                { width: run.length * unit, height: unit },
                            ]}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
};

export default QrCode;
