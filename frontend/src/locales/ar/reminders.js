export default { chooseTime: 'اختر التاريخ والوقت', clearTime: 'مسح التاريخ والوقت' };
