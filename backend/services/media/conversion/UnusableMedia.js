/** An upload that cannot be stored. `refusal` is `{ code, message?, ...values }`. */
export default class UnusableMedia extends Error {
    constructor(refusal) {
        super(refusal.code);
        this.refusal = refusal;
    }
}
