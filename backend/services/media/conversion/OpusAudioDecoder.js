import { AudioSample, CustomAudioDecoder } from 'mediabunny';
import { OpusDecoder } from 'opus-decoder';

/** Lets mediabunny read what browsers record, since Node has no WebCodecs. */
export default class OpusAudioDecoder extends CustomAudioDecoder {
    static supports(codec, { numberOfChannels }) {
        return codec === 'opus' && numberOfChannels <= 2;
    }

    async init() {
        this.decoder = new OpusDecoder({ channels: this.config.numberOfChannels });
        await this.decoder.ready;
    }

    decode(packet) {
        const { channelData, samplesDecoded, sampleRate, errors } = this.decoder.decodeFrame(
            packet.data
        );
        if (errors.length) throw new Error(errors[0].message);

        const data = new Float32Array(samplesDecoded * channelData.length);
        channelData.forEach((channel, index) => data.set(channel, index * samplesDecoded));
        this.onSample(
            new AudioSample({
                data,
                format: 'f32-planar',
                numberOfChannels: channelData.length,
                sampleRate,
                timestamp: packet.timestamp,
            })
        );
    }

    flush() {}

    close() {
        this.decoder.free();
    }
}
