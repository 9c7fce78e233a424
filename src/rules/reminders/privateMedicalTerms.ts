import { defineNouns } from '../vocabulary/lexicon';

/** Terms that are medical in any note, also in one that the reader files as shopping or a task. */
export const PRIVATE_MEDICAL_TERMS = defineNouns(`
doctor, gp, dentist, midwife, psychiatrist, counsellor, counselling, counseling, hospital, hospice
clinic, rehab, diagnosis, biopsy, mammogram, smear, mri, ct scan, ultrasound, blood test, dialysis
chemo, cancer, tumour, tumor, hiv, sti, std, hepatitis, herpes, chlamydia, sexual health, ivf, iud
fertility, pregnant, pregnancy, antenatal, prenatal, miscarriage, abortion, menopause, incontinence
diabetes, epilepsy, dementia, alzheimers, parkinsons, depression, anxiety, bipolar, schizophrenia
adhd, autism, camhs, mental health, eating disorder, addiction, methadone, catheter, stoma`);
