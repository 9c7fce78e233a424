import { defineNouns } from './lexicon';

const CARE_SOURCE = `
doctor, dr, doc, gp, nurse, midwife, health visitor, physician, surgeon, consultant, specialist, dentist
dental, hygienist, orthodontist, ortho, optician, optometrist, eye test, eye exam, hearing test, physio
pediatrician, paediatrician, chiropractor, chiro, osteopath, podiatrist, chiropodist, dietitian, obgyn
dietician, nutritionist, psychiatrist, therapist, counsellor, counselling, counseling, ob gyn, gyno, ent
acupuncture, hospital, clinic, surgery, urgent care, a&e, checkup, check up, physical, well visit, vet
well child, blood test, bloodtest, blood work, bloodwork, blood draw, bloods, lab work, labs, x ray, xray
mri, ct scan, week scan, ultrasound, sonogram, mammogram, smear, pap, biopsy, ecg, ekg, screening, chemo
dialysis, infusion, jab, vaccine, vaccination, immunisation, immunization, flu shot, allergy shot, rehab
root canal, operation, pre op, post op, antenatal, prenatal, postnatal, allergist, veterinarian, pt
imaging, outpatient, phlebotomy, pathology, maternity, hospice, dexa, echocardiogram, eeg, bone scan
shots, booster, telehealth, practitioner, oral surgeon, periodontist, endodontist, derm
cardio appointment, orthopedic, orthopaedic, ophthalmology, gastro, camhs, paramedic, ambulance
emergency room, the er, walk in centre, teeth cleaning, stress test, sleep study, weigh in
care home, lactation, doula, specsavers, op`;

const MEDICINE_SOURCE = `
medicine, medication, meds, pill, tablet, capsule, dose, dosage, mg, mcg, prescription, rx, antibiotic
inhaler, puffer, puffs, nebulizer, epipen, epi pen, injection, eye drops, ear drops, ointment, steroid
vitamin, multivitamin, supplement, probiotic, painkiller, antihistamine, laxative, insulin, statin, hrt
birth control, contraceptive, paracetamol, ibuprofen, aspirin, calpol, nurofen, tylenol, advil, motrin
acetaminophen, naproxen, codeine, metformin, methotrexate, levothyroxine, thyroxine, warfarin, apixaban
sertraline, fluoxetine, citalopram, gabapentin, prednisone, prednisolone, salbutamol, ventolin, zyrtec
albuterol, cetirizine, loratadine, piriton, benadryl, claritin, melatonin, folic acid, b12, ozempic
adderall, ritalin, gaviscon, hydrocortisone, nasal spray, antidepressant, blood thinner, heartworm
bandage, suppository, eyedrops, nose drops, lozenge, cough syrup, decongestant, antacid, antiviral
antifungal, emollient, nebuliser, iron tablets, magnesium, aleve, tramadol, morphine, co codamol
diazepam, xanax, zoloft, prozac, lexapro, lipitor, synthroid, eliquis, furosemide, amitriptyline
montelukast, flonase, mucinex, sudafed, miralax, movicol, lactulose, tamiflu, wegovy, mounjaro
humira, dosette, pillbox, nicotine patch, wormer, flea treatment`;

export const MEDICAL_APPOINTMENTS = defineNouns(CARE_SOURCE);
export const MEDICINES = defineNouns(MEDICINE_SOURCE);

export const MEDICAL_TERMS = defineNouns(`${CARE_SOURCE}, ${MEDICINE_SOURCE}
medical, health, nhs, medicare, medicaid, pharmacy, pharmacist, chemist, patient, referral, diagnosis
diagnosed, symptom, blood, bp, glucose, cholesterol, a1c, pulse, heart rate, fever, temperature, temp, cough
coughing, a cold, flu, covid, virus, infection, rash, eczema, hives, asthma, allergy, allergic, diabetes
diabetic, intolerant, coeliac, celiac, migraine, headache, earache, toothache, ache, pain, sore, hurts
swollen, swelling, itchy, dizzy, nausea, vomiting, vomited, threw up, sick, diarrhoea, diarrhea, wheezy
constipated, seizure, epilepsy, arthritis, dementia, cancer, thyroid, anxiety, depression, adhd, autism
pregnant, pregnancy, period, cramps, chickenpox, chicken pox, measles, mmr, shingles, tetanus, strep, uti
hay fever, hayfever, lice, nits, verruca, wart, mole, lump, wound, stitches, sprain, sprained, fracture
concussion, injury, bruise, crutches, teeth, tooth, braces, retainer, denture, hearing aid, glasses
contact lens, contact lenses, spectacles, cpap, pacemaker, catheter, urine, stool sample, knee, hip
ankle, wrist, tummy, stomach, throat, tonsils, bowel, bladder, lung, prostate, eye, ear, first aid
peak flow, nosebleed, teething, reflux, booster shot, test results, side effect, unwell, poorly
poo test, poo sample, stool, swab, oxygen, sats, inr, psa, bmi, ulcer, hernia, cataract, glaucoma, gout
sciatica, vertigo, tinnitus, insomnia, menopause, ovulation, ivf, iud, stroke, angina, copd, pneumonia
croup, impetigo, thrush, acne, psoriasis, blister, splint, sling, filling, cavity, gums, sinus, anaemia
anemia, nauseous, faint, breathless, phlegm, runny nose, heartburn, hypo
sugar was, sugars were, sugar levels, glucometer, compression socks, dizziness, lightheaded, fatigue
numb, numbness, tingling, palpitations, wheezing, wheeze, congestion, congested, sneezing, sniffles
chills, feverish, bleeding, bruised, bruising, itching, aching, achy, cramp, spasm, tremor, fainted
vomit, throwing up, constipation, indigestion, bloating, ibs, infected, inflamed, inflammation
injured, sunburn, bee sting, tick bite, cyst, abscess, pink eye, ringworm, norovirus, rsv, colic
jaundice, flare up, panic attack, alzheimers, parkinsons, kidney, liver function, spine, elbow, neck
lower back
molar, invisalign, aligner, orthotics, wheelchair, stoma, oximeter
my contacts, heart monitor, contraction, trimester, fasting, weighed, stretches, pelvic floor
kegels, anaesthetic, anesthesia, copay, sick note, lab results, lab test, night guard
breathing treatment, breathing exercises, incision, estrogen, oestrogen, progesterone, testosterone
hormone`);

/** Endings of specialisms, conditions, procedures and generic drug names. */
export const MEDICAL_SUFFIX =
  /(?:ologist|(?:cardi|dermat|neur|onc|radi|ur|audi|rheumat|gyna?ec)ology|therapy|therapist|iatric|itis|ectomy|oscopy|plasty|cillin|mycin|cycline|azole|statin|pril|sartan|olol|dipine)s?$/;

/** Phrases that hold a medical word and are not about health. */
export const MEDICAL_LOOKALIKES = defineNouns(`
april, dr pepper, doctor who, dr who, dr seuss, dishwasher tablet, the tablet, tooth fairy, first tooth
sweet tooth, wine glasses, an eye, google doc, sick of, a pain, trial period, notice period, physical copy
oven temp, oven temperature, room temperature, water temperature, fridge temperature, what temperature
what temp, charge my tablet, pie filling, the filling, filling out, filling in, tree surgeon, blood orange
kidney bean, booster seat, booster club, wifi booster, head shots, v neck, elbow macaroni
elbow grease, pulse until, pulse in, pulse the, ear of corn, ears of corn, rib eye, safety glasses
champagne glasses, co op, op shop, be patient, more patient`);

/** These are about health only after a possessive: "my back", "Ola's foot". */
export const BODY_TERMS = defineNouns(`
back, shoulder, chest, foot, feet, leg, arm, toe, finger, thumb, heel, jaw, skin, heart, sugar, weight
eyesight, hearing, breathing, dressing, drops, cast, patch, shot, levels, scan, exercises`);
