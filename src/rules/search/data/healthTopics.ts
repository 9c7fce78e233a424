// A line lists synonyms, and after ">" the words and markers that suggest them.
export const HEALTH_GROUPS = `
medical, health, #medical, salute
doctor, gp, dr, doc, physician, paediatrician, pediatrician, pcp, primary care, medico, dottore > surgery, clinic, health centre, consultant
dentist, dental, dentista > tooth, filling, hygienist, orthodontist, crown, cavity, root canal
tooth > dentist, filling, cavity, molar, braces, hygienist
cavity, filling
orthodontist, ortho, braces, retainer, invisalign
optician, optometrist, eye doctor, eye test, eye exam, ophthalmologist > specsavers, glasses, eye
glasses, specs, spectacles, eyeglasses > optician, lens
eye, eyesight, vision, sight > glasses, optician, optometrist, lens
sunglasses, shades
hospital, a e, er, emergency room, urgent care > ward, clinic, outpatient
pharmacy, chemist, drugstore, pharmacist > prescription, cvs, walgreens
prescription, rx, script, refill > pharmacy
medicine, medication, meds, drug, pill, tablet, capsule > prescription, dose, mg, antibiotic, inhaler, calpol, paracetamol, ibuprofen, tylenol, amoxicillin, statin, antihistamine, insulin
painkiller, pain relief, pain reliever > paracetamol, ibuprofen, calpol, tylenol, advil, motrin, nurofen, aspirin, codeine, naproxen
paracetamol, acetaminophen, tylenol, calpol, panadol
ibuprofen, advil, motrin, nurofen
antibiotic > amoxicillin, penicillin, augmentin, azithromycin, doxycycline, flucloxacillin
antihistamine > piriton, benadryl, zyrtec, claritin, cetirizine, loratadine
vitamin, supplement, multivitamin > iron, folic, omega, magnesium, probiotic
vaccine, vaccination, vaccinate, jab, shot, immunisation, immunization, injection, booster > mmr, rabies, tetanus
allergy, allergic, intolerant, intolerance, reaction, react > hives, epipen, rash, antihistamine, hay fever
hay fever, hayfever, pollen > antihistamine, allergy
epipen, epi pen, adrenaline, epinephrine, auto injector
asthma, asthmatic, wheezy, wheeze, breathing > inhaler, puffer, ventolin, albuterol
inhaler, puffer, ventolin, albuterol > spacer, asthma
ill, sick, unwell, poorly, illness, sickness > fever, flu, vomit, chickenpox, covid, infection, strep, cough, virus, tonsillitis
vomit, throw up, puke > sick, nausea
fever, feverish > temperature, temp
flu, influenza
headache, migraine > aura, sumatriptan, excedrin
stomach, tummy, belly
pain, ache, sore, hurt
injury, injure, accident > sprain, fracture, stitches, broken, bruise, bump, twist
skin > eczema, rash, acne, mole, dermatologist
rash, eczema, itch, itchy > hives, spots, hydrocortisone
dermatologist, derm, skin doctor, dermatology
ointment, lotion, moisturiser, moisturizer, cream
sunscreen, sun cream, suncream, sunblock, spf
plaster, band aid, bandaid, bandage > first aid
nits, lice, head lice
anaemia, anaemic, anemia, anemic > iron, ferritin, haemoglobin, hemoglobin
blood test, blood work, bloodwork, labs, lab results > blood, cholesterol, thyroid
blood type, blood group > o negative, o positive
blood pressure, bp, hypertension > lisinopril, amlodipine, ramipril
cholesterol > ldl, hdl, statin
diabetes, diabetic, blood sugar > insulin, glucose, metformin
heart, cardiac, cardiologist, cardiology > ecg, ekg
physio, physiotherapist, physiotherapy, physical therapy, physical therapist, pt > chiropractor, osteopath, stretches
therapist, therapy, counsellor, counselor, counselling, counseling, psychologist
hearing, audiologist, audiology > ear
scan, x ray, xray, mri, ultrasound > mammogram
operation, op, surgery, procedure
smear, pap, cervical screening
pregnant, pregnancy, expecting > midwife, maternity
chiropodist, podiatrist > verruca
sleep, bedtime, nap > insomnia, melatonin
exercise, workout, work out, fitness > gym, yoga, pilates, jog, parkrun, physio, stretches, squats
haircut, hair cut, hairdresser, barber, salon, stylist, hair > trim, highlights
nails, manicure, pedicure
`;

export const HEALTH_WORDS = `
ankle arm chest colonoscopy crutches elbow hip knee leg massage measles neck nose nurse shingles
shoulder thermometer throat wheelchair wrist
`;
