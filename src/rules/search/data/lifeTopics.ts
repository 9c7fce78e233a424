// A line lists synonyms, and after ">" the words and markers that suggest them.
export const MONEY_GROUPS = `
salary, wage, income, earnings, earn, paycheck, payslip, pay rise, pay raise, payday > pay, raise, bonus
money, cash, finances > #price, bank, savings, owe
bill, invoice, payment > direct debit, autopay, pay, standing order
bank, banking > sort code, routing, iban, overdraft, checking, credit union, building society
savings account, isa > premium bonds
mortgage, home loan, remortgage, refinance > lender, escrow
rent, rental, hire, lease, tenancy > landlord
landlord, landlady, letting agent, property manager
pension, retirement, 401 k, ira
insurance, insurer, insure, coverage > policy, cover, excess, deductible, geico, aviva, allstate, state farm
excess, deductible > copay
warranty, guarantee > applecare, cover
receipt, proof of purchase > invoice
refund, money back, reimburse, rebate > return, send back
tax > hmrc, irs, self assessment, accountant, w2, p60
council tax, property tax
accountant, cpa, tax preparer, bookkeeper > tax return, self assessment
solicitor, lawyer, attorney, legal > conveyancing, probate
national insurance, ni number, nino
social security, ssn
credit card > visa, mastercard, amex
debit card, bank card
voucher, coupon, gift card, gift certificate, promo code, discount code
loyalty card, rewards card > clubcard, nectar, points
pocket money, allowance
charity, donate, donation > goodwill, oxfam, sponsor, fundraiser, food bank, red cross, salvation army, hospice, gofundme, justgiving
quote, estimate, bid
document, paperwork, papers > certificate, passport, deed, folder, filing
boss, manager, supervisor
colleague, coworker, co worker, workmate
meeting, catch up > one to one, standup, zoom, conference
time off, annual leave, pto, day off, vacation days
parcel, package > amazon, courier, ups, fedex, dpd, evri, tracking
post, mail > letter, stamp, postage
`;

export const TRAVEL_GROUPS = `
car, vehicle, auto, motor, van, minivan, truck, suv > mot, tyre, brake, mechanic, oil change, windscreen, windshield, dmv, dvla, reg, plate, honda, toyota, subaru, ford, kia, nissan, vw, skoda, volvo, mazda, hyundai, chevy, jeep, tesla
mot, inspection, smog, emissions
tyre, wheel > psi, puncture
petrol, fuel, gasoline, diesel, unleaded > gas
mechanic, auto shop, body shop > garage, auto, motors, brake, clutch, exhaust, tyre, oil change
windscreen, windshield > wiper
boot, trunk
glovebox, glove box, glove compartment
number plate, licence plate, registration, reg, plate, tags
driving licence, driver licence > dvla, dmv
breakdown, break down, roadside, tow > aa, rac, aaa, green flag
parking, car park, parking lot > permit, multistorey
speeding, speeding ticket, speeding fine, penalty, parking ticket, parking fine, pcn, citation > pulled over, speed camera, traffic warden, clamped, towed
bike, bicycle, cycle > stabilisers, training wheels, pedal
stabilisers, training wheels
train, rail, railway > railcard, station, platform, amtrak
commute > train, bus, tube, subway, metro
bus, coach, shuttle
subway, tube, underground, metro
taxi, cab, uber, lyft, minicab
flight, fly, plane, airline > airport, terminal, boarding, easyjet, ryanair, delta, southwest, heathrow, gatwick
frequent flyer, air miles, skymiles, avios
holiday, vacation, getaway, hols, vacanza > trip, cottage, hotel, flight, airbnb, cabin, villa, campsite, resort, cruise, caravan, beach house, lake house, condo
trip, outing, excursion, travel > holiday, vacation, flight
hotel, accommodation, lodging, motel, inn > airbnb, cottage, cabin, villa, hostel, resort, marriott, hilton, travelodge
camping, campsite, campground > tent, sleeping bag, caravan
caravan, camper, campervan, rv, motorhome
beach, seaside, coast, shore
walk, hike, trail, ramble, stroll
travel documents > passport, visa, esta, boarding pass
`;

export const FAMILY_GROUPS = `
school, scuola > teacher, homework, pta, classroom, term, uniform, parents evening, principal, pe, spellings
teacher, teach, tutor, instructor > mrs, miss, ms, mr, coach
headteacher, head teacher, principal, headmaster, headmistress
teaching assistant, ta, aide
parents evening, parent teacher conference, parent teacher meeting, teacher conference
school dinner, school lunch, school meal, hot lunch, dinner money, lunch money > cafeteria, canteen, parentpay
absence, absent, attendance, off sick, call in sick
half term, school holidays, spring break, winter break, break up > inset
inset, teacher training day, in service day
permission slip, consent form, permission form
homework, assignment > project, spellings, essay
maths, math, mathematics, arithmetic > times tables, algebra, fractions, multiplication
pe, gym class, phys ed
kit, gear, equipment
university, uni, college > campus, dorm
nursery, daycare, day care, preschool, pre k, creche, kindergarten
childcare > nursery, daycare, childminder, nanny, babysitter, after school club, aftercare
babysitter, sitter, babysit, childminder, nanny, au pair, watch the kids, mind the kids, after the kids, watch the children
birthday, bday, b day, born, date of birth, dob, compleanno
anniversary > wedding, married
wedding, marry, marriage > anniversary
party, celebration, celebrate > sleepover
gift, present, pressie, regalo > wish list, wishlist
christmas, xmas > santa, advent, stocking
santa, father christmas
halloween, trick or treat > pumpkin, treaters
fireworks, bonfire night, guy fawkes
funeral, memorial
church, mass, worship > sunday school, choir
christening, baptism
film, movie > cinema, watch
cinema, movie theatre
series, tv show, box set, programme > watch, netflix, episode, season, documentary
theatre, pantomime, panto, musical
concert, gig, recital, performance
music, song > album, playlist, band, piano, violin, guitar
instrument > piano, violin, guitar, cello, flute, clarinet, trumpet, drums, recorder, saxophone, ukulele, viola, trombone
sing, choir, chorus
dance > ballet, tap class, hip hop, zumba
sport > football, soccer, rugby, cricket, tennis, netball, basketball, baseball, hockey, swimming, gymnastics, volleyball, softball, lacrosse
football, soccer, footie, footy > cleats, shin pads, shin guards, goalie
match, game, fixture > tournament, kick off
baseball, little league, t ball, tee ball
swim > pool, lido
martial arts > karate, judo, taekwondo, jiu jitsu
scouts, cubs, beavers > brownies, guides, troop
gym, fitness centre, health club, leisure centre > ymca
hobby, activity, extracurricular > club, lesson, practice
playground, play area, park > soft play
knit, crochet > wool, yarn
resolution, goal > this year
`;

export const LIFE_WORDS = `
aquarium art badminton boat bowling canoe chess climbing deposit easter ferry golf graduation horse
interview investment jury kayak locker lottery magazine map marathon motorbike motorcycle museum
newspaper oil picnic podcast pony pottery raffle scooter shares skate skateboard ski sled sledge
adoption band camp dorm festival fishing hunting lake library life loan
passport permit poker reunion sailing sauna spa tennis visa volunteer
snowboard storage student surfboard tattoo thanksgiving ticket zoo french spanish german birth
`;
