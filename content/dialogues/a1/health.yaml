- id: d-3400
  level: A1
  topic: Health
  title: A headache after lunch
  voices: { Nora: female, Sam: male }
  sentences:
    - id: s-3400-00
      speaker: Nora
      english: I have a bad headache.
      korean: 머리가 너무 아파.
      notes:
        - phrase: have a bad headache
          meaning: 두통이 심하다
          explanation: 증상은 have로 말해요. 심할 때는 증상 앞에 bad를 붙여요.
    - id: s-3400-01
      speaker: Sam
      english: Drink some water and close your eyes.
      korean: 물 좀 마시고 눈 감고 있어.

- id: d-3401
  level: A1
  topic: Health
  title: First time at the clinic
  voices: { Clerk: female, Minho: male }
  sentences:
    - id: s-3401-00
      speaker: Clerk
      english: Good morning. Can I help you?
      korean: 안녕하세요. 어떻게 오셨어요?
    - id: s-3401-01
      speaker: Minho
      english: Yes, I need to see a doctor.
      korean: 네, 진료를 받으려고요.
      notes:
        - phrase: see a doctor
          meaning: 진료를 받다
          explanation: 가벼운 병으로 '병원에 간다'고 할 때 써요. hospital은 주로 큰 병원을 가리켜요.
    - id: s-3401-02
      speaker: Clerk
      english: Is this your first time here?
      korean: 처음 오셨어요?
    - id: s-3401-03
      speaker: Minho
      english: Yes, I'm new in town.
      korean: 네, 이 동네에 온 지 얼마 안 됐어요.
    - id: s-3401-04
      speaker: Clerk
      english: What's your last name?
      korean: 성이 어떻게 되세요?
    - id: s-3401-05
      speaker: Minho
      english: Park, like the place with trees.
      korean: 박이요, 나무 있는 공원 할 때 그 파크예요.
    - id: s-3401-06
      speaker: Clerk
      english: That's easy! And your date of birth?
      korean: 쉽네요! 생년월일은요?
      notes:
        - phrase: date of birth
          meaning: 생년월일
          explanation: 미국 병원과 약국에서 본인 확인용으로 물어요. 월, 일, 연도 순으로 답해요.
    - id: s-3401-07
      speaker: Minho
      english: May second, nineteen ninety.
      korean: 1990년 5월 2일이요.
    - id: s-3401-08
      speaker: Clerk
      english: Okay, please have a seat.
      korean: 네, 앉아 계세요.
      notes:
        - phrase: have a seat
          meaning: 앉으세요
          explanation: Sit down보다 부드러워서 손님에게 쓰기 좋아요.
    - id: s-3401-09
      speaker: Clerk
      english: There are two people before you.
      korean: 앞에 두 분 계세요.

- id: d-3402
  level: A1
  topic: Health
  title: Too sick for school
  voices: { Mom: female, Eli: male }
  sentences:
    - id: s-3402-00
      speaker: Mom
      english: Eli, it's time to get up.
      korean: 일라이, 일어날 시간이야.
    - id: s-3402-01
      speaker: Eli
      english: Mom, I don't feel well.
      korean: 엄마, 몸이 안 좋아요.
      notes:
        - phrase: don't feel well
          meaning: 몸이 안 좋다
          explanation: 어디가 아픈지 콕 집어 말하기 어려울 때 써요.
    - id: s-3402-02
      speaker: Mom
      english: Oh, your face is very hot.
      korean: 어머, 얼굴이 아주 뜨겁네.
    - id: s-3402-03
      speaker: Eli
      english: But I feel so cold.
      korean: 그런데 저는 너무 추워요.
    - id: s-3402-04
      speaker: Mom
      english: You have a fever. No school today.
      korean: 열이 있구나. 오늘은 학교 가지 마.
      notes:
        - phrase: have a fever
          meaning: 열이 나다
          explanation: 몸의 열은 heat가 아니라 fever예요. 앞에 a를 붙여요.
    - id: s-3402-05
      speaker: Eli
      english: But it's pizza day!
      korean: 오늘 피자 나오는 날인데요!
    - id: s-3402-06
      speaker: Mom
      english: Sorry, it's soup day for you.
      korean: 안됐지만 넌 오늘 수프 먹는 날이야.
    - id: s-3402-07
      speaker: Eli
      english: Can I watch TV, then?
      korean: 그럼 텔레비전 봐도 돼요?
    - id: s-3402-08
      speaker: Mom
      english: Sleep first, and then we'll see.
      korean: 일단 자고, 그다음에 보자.
      notes:
        - phrase: we'll see
          meaning: 두고 보자
          explanation: 바로 허락하지 않고 결정을 미룰 때 하는 말이에요.

- id: d-3403
  level: A1
  topic: Health
  title: Three sneezes
  voices: { Omar: male, Jill: female }
  sentences:
    - id: s-3403-00
      speaker: Omar
      english: Bless you! That's three times.
      korean: 저런! 재채기를 세 번이나 하네.
      notes:
        - phrase: Bless you
          meaning: (재채기한 사람에게) 저런
          explanation: 누가 재채기하면 건네는 인사예요. 모르는 사람에게도 해요.
    - id: s-3403-01
      speaker: Jill
      english: Thanks. I think it's these flowers.
      korean: 고마워. 이 꽃 때문인 것 같아.
    - id: s-3403-02
      speaker: Omar
      english: Oh no, they're from me.
      korean: 이런, 내가 준 건데.
    - id: s-3403-03
      speaker: Jill
      english: I love them, but my nose doesn't.
      korean: 나는 좋은데 내 코가 싫대.

- id: d-3404
  level: A1
  topic: Health
  title: Open your mouth, please
  voices: { Doctor: male, Yuna: female }
  sentences:
    - id: s-3404-00
      speaker: Doctor
      english: So, what's the problem today?
      korean: 오늘은 어디가 불편하세요?
    - id: s-3404-01
      speaker: Yuna
      english: I have a sore throat.
      korean: 목이 아파요.
      notes:
        - phrase: sore throat
          meaning: 목 아픔, 인후통
          explanation: 목 안쪽은 throat, 바깥쪽은 neck이에요.
    - id: s-3404-02
      speaker: Yuna
      english: I can't eat much.
      korean: 잘 먹지도 못해요.
    - id: s-3404-03
      speaker: Doctor
      english: Open your mouth, please.
      korean: 입을 벌려 보세요.
    - id: s-3404-04
      speaker: Doctor
      english: Yes, it's very red.
      korean: 네, 많이 빨갛네요.
    - id: s-3404-05
      speaker: Doctor
      english: Do you talk a lot at work?
      korean: 일할 때 말을 많이 하세요?
    - id: s-3404-06
      speaker: Yuna
      english: All day. I'm a teacher.
      korean: 하루 종일 해요. 교사거든요.
      notes:
        - phrase: All day
          meaning: 하루 종일
          explanation: 앞에 for나 the를 붙이지 않고 그대로 써요.
    - id: s-3404-07
      speaker: Doctor
      english: Try not to talk this weekend.
      korean: 이번 주말에는 되도록 말을 하지 마세요.
      notes:
        - phrase: Try not to
          meaning: 되도록 ~하지 마세요
          explanation: Don't보다 부드러운 조언이에요. 뒤에 동사원형이 와요.
    - id: s-3404-08
      speaker: Yuna
      english: Okay, I'll stay home and rest.
      korean: 네, 집에서 쉴게요.

- id: d-3405
  level: A1
  topic: Health
  title: A small cut
  voices: { Leo: male, Tess: female }
  sentences:
    - id: s-3405-00
      speaker: Leo
      english: Ouch! My finger!
      korean: 아야! 내 손가락!
      notes:
        - phrase: Ouch
          meaning: 아야
          explanation: 갑자기 아플 때 내는 소리예요. 짧게 Ow라고도 해요.
    - id: s-3405-01
      speaker: Tess
      english: Put down the knife. Let me see.
      korean: 칼 내려놔. 어디 봐.
    - id: s-3405-02
      speaker: Leo
      english: Is it bad? I can't look.
      korean: 심해? 난 못 보겠어.
    - id: s-3405-03
      speaker: Tess
      english: It's just a small cut.
      korean: 살짝 베인 것뿐이야.
      notes:
        - phrase: a small cut
          meaning: 살짝 베인 상처
          explanation: cut은 명사로 쓰면 칼이나 종이에 베인 상처예요.
    - id: s-3405-04
      speaker: Tess
      english: Wash it with clean water.
      korean: 깨끗한 물로 씻어.
    - id: s-3405-05
      speaker: Leo
      english: Do we have a bandage?
      korean: 우리 반창고 있어?
      notes:
        - phrase: bandage
          meaning: 반창고, 붕대
          explanation: 상처에 붙이는 '밴드'를 band라고 하면 못 알아들어요.
    - id: s-3405-06
      speaker: Tess
      english: Yes, but it has pink rabbits on it.
      korean: 응, 그런데 분홍 토끼가 그려져 있어.
    - id: s-3405-07
      speaker: Leo
      english: That's fine. I like rabbits.
      korean: 괜찮아. 나 토끼 좋아해.

- id: d-3406
  level: A1
  topic: Health
  title: Day one at the gym
  voices: { Trainer: female, Victor: male }
  sentences:
    - id: s-3406-00
      speaker: Trainer
      english: Hi, Victor. Are you ready?
      korean: 안녕하세요, 빅터 님. 준비되셨어요?
    - id: s-3406-01
      speaker: Victor
      english: I think so. It's my first day.
      korean: 그런 것 같아요. 오늘이 첫날이에요.
    - id: s-3406-02
      speaker: Trainer
      english: How often do you exercise?
      korean: 운동은 얼마나 자주 하세요?
      notes:
        - phrase: How often
          meaning: 얼마나 자주
          explanation: 횟수를 묻는 말이에요. every day나 once a week처럼 답해요.
    - id: s-3406-03
      speaker: Victor
      english: Well, I walk to my car.
      korean: 음, 차까지는 걸어가요.
    - id: s-3406-04
      speaker: Trainer
      english: Okay, let's start slowly.
      korean: 네, 천천히 시작해 봐요.
    - id: s-3406-05
      speaker: Trainer
      english: Put your arms up.
      korean: 팔을 위로 올리세요.
    - id: s-3406-06
      speaker: Victor
      english: Like this?
      korean: 이렇게요?
      notes:
        - phrase: Like this
          meaning: 이렇게
          explanation: 동작을 해 보이면서 맞는지 물을 때 끝을 올려 말해요.
    - id: s-3406-07
      speaker: Trainer
      english: Good. Now touch your feet.
      korean: 좋아요. 이제 손을 발에 대 보세요.
    - id: s-3406-08
      speaker: Victor
      english: They're too far away!
      korean: 발이 너무 멀어요!
    - id: s-3406-09
      speaker: Trainer
      english: Your knees are fine for today.
      korean: 오늘은 무릎까지만 해도 돼요.
    - id: s-3406-10
      speaker: Trainer
      english: Next, jump ten times.
      korean: 다음은 열 번 뛰세요.
    - id: s-3406-11
      speaker: Victor
      english: Eight, nine, ten. Can I take a break?
      korean: 여덟, 아홉, 열. 좀 쉬어도 돼요?
      notes:
        - phrase: take a break
          meaning: 잠깐 쉬다
          explanation: take와 a가 이어져 '테이커'처럼 들려요.
    - id: s-3406-12
      speaker: Trainer
      english: Sure. Have some water.
      korean: 그럼요. 물 좀 드세요.
    - id: s-3406-13
      speaker: Victor
      english: My legs feel so heavy.
      korean: 다리가 너무 무거워요.
    - id: s-3406-14
      speaker: Trainer
      english: That's okay. You're doing great.
      korean: 괜찮아요. 잘하고 계세요.
      notes:
        - phrase: You're doing great
          meaning: 잘하고 있어요
          explanation: 애쓰는 사람을 응원할 때 '파이팅' 대신 쓸 수 있어요.
    - id: s-3406-15
      speaker: Victor
      english: So, are we done?
      korean: 그럼 끝난 거예요?
      notes:
        - phrase: are we done
          meaning: 끝났나요
          explanation: be done은 하던 일을 마친 상태를 말해요.
    - id: s-3406-16
      speaker: Trainer
      english: No, we have fifty more minutes.
      korean: 아니요, 50분 더 남았어요.

- id: d-3407
  level: A1
  topic: Health
  title: Something for a cough
  voices: { Rosa: female, Pharmacist: male }
  sentences:
    - id: s-3407-00
      speaker: Rosa
      english: Do you have anything for a cough?
      korean: 기침약 있어요?
      notes:
        - phrase: anything for a cough
          meaning: 기침에 듣는 약
          explanation: 약 이름을 몰라도 anything for 뒤에 증상만 붙이면 돼요.
    - id: s-3407-01
      speaker: Pharmacist
      english: Is it for you or a child?
      korean: 본인이 드실 건가요, 아이가 먹을 건가요?
    - id: s-3407-02
      speaker: Rosa
      english: It's for me.
      korean: 제가 먹을 거예요.
    - id: s-3407-03
      speaker: Pharmacist
      english: This one is good.
      korean: 이게 잘 들어요.
    - id: s-3407-04
      speaker: Pharmacist
      english: Take it twice a day.
      korean: 하루에 두 번 드세요.
      notes:
        - phrase: Take it
          meaning: (약을) 드세요
          explanation: 알약이든 물약이든 약을 먹는 것은 보통 take라고 해요. eat은 쓰지 않아요.
    - id: s-3407-05
      speaker: Rosa
      english: Morning and night?
      korean: 아침하고 밤에요?
    - id: s-3407-06
      speaker: Pharmacist
      english: That's right. Use this little cup.
      korean: 맞아요. 이 작은 컵을 쓰세요.
    - id: s-3407-07
      speaker: Rosa
      english: Does it taste bad?
      korean: 맛이 고약한가요?
    - id: s-3407-08
      speaker: Pharmacist
      english: It tastes like old grapes, but it works.
      korean: 오래된 포도 맛이 나지만 효과는 있어요.
      notes:
        - phrase: it works
          meaning: 효과가 있다
          explanation: 약이나 방법이 주어이면 work는 '잘 듣는다'는 뜻이에요.

- id: d-3408
  level: A1
  topic: Health
  title: Left arm or right arm
  voices: { Nurse: male, Hana: female }
  sentences:
    - id: s-3408-00
      speaker: Nurse
      english: Are you here for a flu shot?
      korean: 독감 주사 맞으러 오셨어요?
      notes:
        - phrase: flu shot
          meaning: 독감 예방 주사
          explanation: 일상 대화에서는 주사를 injection보다 shot이라고 많이 해요.
    - id: s-3408-01
      speaker: Hana
      english: Yes, but I don't like shots.
      korean: 네, 그런데 주사는 싫어요.
    - id: s-3408-02
      speaker: Nurse
      english: Nobody does. Left arm or right arm?
      korean: 다들 그래요. 왼팔에 놓을까요, 오른팔에 놓을까요?
    - id: s-3408-03
      speaker: Hana
      english: Left, please.
      korean: 왼팔이요.
    - id: s-3408-04
      speaker: Nurse
      english: Look at that picture on the wall.
      korean: 벽에 있는 저 그림을 보세요.
    - id: s-3408-05
      speaker: Nurse
      english: How many birds do you see?
      korean: 새가 몇 마리 보이세요?
    - id: s-3408-06
      speaker: Hana
      english: Five. No, there are six.
      korean: 다섯 마리요. 아니, 여섯 마리네요.
    - id: s-3408-07
      speaker: Nurse
      english: Good. All done!
      korean: 좋아요. 다 됐어요!
      notes:
        - phrase: All done
          meaning: 다 됐어요
          explanation: 주사나 검사가 끝났을 때 주어 없이 짧게 말해요.
    - id: s-3408-08
      speaker: Hana
      english: Already? You're good at this!
      korean: 벌써요? 정말 잘 놓으시네요!
      notes:
        - phrase: good at
          meaning: ~을 잘하는
          explanation: at 뒤에는 명사나 -ing 형태가 와요.

- id: d-3409
  level: A1
  topic: Health
  title: Looking for the X-ray room
  voices: { Dev: male, Nurse: female }
  sentences:
    - id: s-3409-00
      speaker: Dev
      english: Excuse me, where's the X-ray room?
      korean: 실례합니다, 엑스레이실이 어디예요?
    - id: s-3409-01
      speaker: Nurse
      english: Just follow the yellow line.
      korean: 노란 선만 따라가세요.
      notes:
        - phrase: follow
          meaning: 따라가다
          explanation: 사람뿐 아니라 선이나 표지판을 따라갈 때도 써요.
    - id: s-3409-02
      speaker: Nurse
      english: Oh, your foot! Can you walk?
      korean: 어머, 발 좀 봐! 걸으실 수 있어요?
    - id: s-3409-03
      speaker: Dev
      english: Not very well.
      korean: 잘은 못 걸어요.
    - id: s-3409-04
      speaker: Nurse
      english: Wait here. Let me get a wheelchair.
      korean: 여기 계세요. 휠체어 가져올게요.
      notes:
        - phrase: Let me get
          meaning: 가져올게요
          explanation: Let me는 내가 해 주겠다고 나설 때 써요. 빠르게는 '레미'처럼 들려요.

- id: d-3410
  level: A1
  topic: Health
  title: A dry toothbrush
  voices: { Dad: male, Lily: female }
  sentences:
    - id: s-3410-00
      speaker: Dad
      english: Brush your teeth, Lily.
      korean: 릴리, 양치해라.
      notes:
        - phrase: Brush your teeth
          meaning: 이를 닦아라
          explanation: 이는 wash가 아니라 brush로 닦아요. teeth는 tooth의 복수예요.
    - id: s-3410-01
      speaker: Lily
      english: They're already clean, Dad.
      korean: 벌써 깨끗해요, 아빠.
    - id: s-3410-02
      speaker: Dad
      english: Then why is your toothbrush dry?
      korean: 그럼 칫솔은 왜 말라 있지?
    - id: s-3410-03
      speaker: Lily
      english: Okay, okay. I'm going.
      korean: 알았어요, 알았어. 가요.

- id: d-3411
  level: A1
  topic: Health
  title: Reading the eye chart
  voices: { Doctor: female, Carl: male }
  sentences:
    - id: s-3411-00
      speaker: Doctor
      english: Cover your left eye, please.
      korean: 왼쪽 눈을 가려 주세요.
      notes:
        - phrase: Cover
          meaning: 가리다
          explanation: 손이나 물건으로 덮는 거예요. 눈을 감는 것은 close예요.
    - id: s-3411-01
      speaker: Doctor
      english: Can you read this letter?
      spoken: Can you reed this letter?
      korean: 이 글자 읽을 수 있으세요?
    - id: s-3411-02
      speaker: Carl
      english: Yes, that's an E.
      korean: 네, E예요.
    - id: s-3411-03
      speaker: Doctor
      english: How about this one?
      korean: 이건요?
      notes:
        - phrase: How about
          meaning: ~은 어때요
          explanation: 같은 질문을 대상만 바꿔 다시 물을 때 편해요.
    - id: s-3411-04
      speaker: Carl
      english: Is it the number eight?
      korean: 숫자 8인가요?
    - id: s-3411-05
      speaker: Doctor
      english: There are no numbers here.
      korean: 여기에 숫자는 없어요.
    - id: s-3411-06
      speaker: Carl
      english: Oh. Do I need glasses?
      korean: 아. 안경을 써야 하나요?
      notes:
        - phrase: glasses
          meaning: 안경
          explanation: 알이 두 개라 늘 복수로 써요. a glass는 유리잔이에요.
    - id: s-3411-07
      speaker: Doctor
      english: I think so. Try these.
      korean: 그런 것 같네요. 이걸 써 보세요.
    - id: s-3411-08
      speaker: Carl
      english: Wow, it's a B! I can see everything!
      korean: 와, B네요! 다 보여요!

- id: d-3412
  level: A1
  topic: Health
  title: Six cups a day
  voices: { Ivy: female, Jun: male }
  sentences:
    - id: s-3412-00
      speaker: Ivy
      english: You look tired, Jun.
      korean: 준, 피곤해 보인다.
      notes:
        - phrase: look tired
          meaning: 피곤해 보이다
          explanation: look 뒤에 형용사를 바로 붙이면 '~해 보인다'가 돼요.
    - id: s-3412-01
      speaker: Jun
      english: I can't sleep at night.
      korean: 밤에 잠이 안 와.
    - id: s-3412-02
      speaker: Jun
      english: I don't know why.
      korean: 왜 그런지 모르겠어.
    - id: s-3412-03
      speaker: Ivy
      english: What's in your cup?
      korean: 그 컵에 든 건 뭐야?
    - id: s-3412-04
      speaker: Jun
      english: Coffee. It's number six today.
      korean: 커피. 오늘 여섯 잔째야.
    - id: s-3412-05
      speaker: Ivy
      english: Six? That's why!
      korean: 여섯 잔? 그러니까 그렇지!
      notes:
        - phrase: That's why
          meaning: 그래서 그렇구나
          explanation: 방금 들은 말이 바로 원인이라고 짚을 때 써요.
    - id: s-3412-06
      speaker: Jun
      english: But I need it. I'm so sleepy.
      korean: 그래도 마셔야 돼. 너무 졸려.
    - id: s-3412-07
      speaker: Ivy
      english: No more coffee after lunch.
      korean: 이제 점심 먹고 나서는 커피 금지야.
      notes:
        - phrase: No more
          meaning: ~은 이제 그만
          explanation: 뒤에 명사만 붙이면 그만하라는 말이 돼요.
    - id: s-3412-08
      speaker: Ivy
      english: Now give me that cup.
      korean: 자, 그 컵 이리 줘.

- id: d-3413
  level: A1
  topic: Health
  title: A mask at the door
  voices: { Guard: male, Amy: female }
  sentences:
    - id: s-3413-00
      speaker: Guard
      english: Please wear a mask in the hospital.
      korean: 병원 안에서는 마스크를 써 주세요.
      notes:
        - phrase: wear a mask
          meaning: 마스크를 쓰다
          explanation: 옷, 모자, 안경, 마스크 모두 wear 하나로 말해요.
    - id: s-3413-01
      speaker: Amy
      english: Sorry, I don't have one.
      korean: 죄송해요, 마스크가 없어요.
    - id: s-3413-02
      speaker: Guard
      english: Take one from this box. They're free.
      korean: 이 상자에서 하나 가져가세요. 무료예요.

- id: d-3414
  level: A1
  topic: Health
  title: Visiting Grandma in the hospital
  voices: { Grandma: female, Theo: male, Nurse: male-2 }
  sentences:
    - id: s-3414-00
      speaker: Theo
      english: Hi, Grandma. How are you feeling?
      korean: 할머니, 저 왔어요. 몸은 좀 어떠세요?
      notes:
        - phrase: How are you feeling
          meaning: 몸은 좀 어때요
          explanation: 아픈 사람의 상태를 물을 때 How are you 대신 써요.
    - id: s-3414-01
      speaker: Grandma
      english: Much better today, dear.
      korean: 오늘은 훨씬 낫구나.
      notes:
        - phrase: Much better
          meaning: 훨씬 나은
          explanation: better를 강조할 때는 very가 아니라 much를 써요.
    - id: s-3414-02
      speaker: Theo
      english: Does your leg still hurt?
      korean: 다리는 아직 아프세요?
    - id: s-3414-03
      speaker: Grandma
      english: Only a little.
      korean: 조금밖에 안 아파.
    - id: s-3414-04
      speaker: Grandma
      english: But the food here is terrible.
      korean: 그런데 여기 밥이 영 맛이 없구나.
    - id: s-3414-05
      speaker: Theo
      english: I know. Look in this bag.
      korean: 그럴 줄 알았어요. 이 봉지 안을 보세요.
    - id: s-3414-06
      speaker: Grandma
      english: Apple pie! Quick, close the door.
      spoken: Apple pie! Quick, cloze the door.
      korean: 애플파이구나! 얼른 문 닫아라.
    - id: s-3414-07
      speaker: Nurse
      english: Hello, Mrs. Green. Time for your walk.
      korean: 안녕하세요, 그린 님. 걷기 운동 하실 시간이에요.
      notes:
        - phrase: Time for
          meaning: ~할 시간이에요
          explanation: 앞의 It's를 뺀 말이에요. for 뒤에는 명사가 와요.
    - id: s-3414-08
      speaker: Nurse
      english: What's that nice smell?
      korean: 이 좋은 냄새는 뭐죠?
    - id: s-3414-09
      speaker: Grandma
      english: I don't smell anything.
      korean: 난 아무 냄새도 안 나는데요.
    - id: s-3414-10
      speaker: Theo
      english: It's pie. Can she have some?
      korean: 파이예요. 할머니 좀 드셔도 돼요?
      notes:
        - phrase: have some
          meaning: 좀 먹다
          explanation: have는 eat이나 drink 대신 두루 써요.
    - id: s-3414-11
      speaker: Nurse
      english: Sure, after her walk.
      korean: 그럼요, 걷고 나서요.
    - id: s-3414-12
      speaker: Theo
      english: And when can she go home?
      korean: 그리고 퇴원은 언제 하실 수 있어요?
      notes:
        - phrase: go home
          meaning: 집에 가다, 퇴원하다
          explanation: 병원에서는 퇴원을 이렇게 쉽게 말해요. home 앞에 to는 없어요.
    - id: s-3414-13
      speaker: Nurse
      english: Maybe on Friday.
      korean: 아마 금요일쯤이요.
    - id: s-3414-14
      speaker: Grandma
      english: Good. My cat misses me.
      korean: 잘됐네요. 우리 고양이가 날 보고 싶어 하거든요.
    - id: s-3414-15
      speaker: Theo
      english: Here, take my arm.
      korean: 자, 제 팔 잡으세요.
    - id: s-3414-16
      speaker: Grandma
      english: Let's walk fast. The pie is getting cold.
      korean: 빨리 걷자. 파이 식는다.
      notes:
        - phrase: getting cold
          meaning: 식어 가는
          explanation: get 뒤에 형용사가 오면 상태가 변한다는 뜻이에요.

- id: d-3415
  level: A1
  topic: Health
  title: The missing ice cream
  voices: { Max: male, Aunt: female }
  sentences:
    - id: s-3415-00
      speaker: Max
      english: My stomach hurts.
      korean: 배가 아파요.
      notes:
        - phrase: hurts
          meaning: 아프다
          explanation: 아픈 부위를 주어로 놓고 뒤에 hurts만 붙이면 돼요.
    - id: s-3415-01
      speaker: Aunt
      english: Oh no. Are you hungry?
      korean: 저런. 배고파서 그러니?
    - id: s-3415-02
      speaker: Max
      english: No, I'm really full.
      korean: 아니요, 엄청 배불러요.
    - id: s-3415-03
      speaker: Aunt
      english: Full? It's only four o'clock.
      korean: 배부르다고? 이제 네 시인데.
    - id: s-3415-04
      speaker: Aunt
      english: Max, where's the ice cream?
      korean: 맥스, 아이스크림 어디 갔니?
    - id: s-3415-05
      speaker: Max
      english: It's in my stomach.
      korean: 제 배 속에 있어요.
    - id: s-3415-06
      speaker: Aunt
      english: All of it?
      korean: 그걸 전부 다?
      notes:
        - phrase: All of it
          meaning: 전부 다
          explanation: 세 단어가 이어져 '얼러빗'처럼 들려요.
    - id: s-3415-07
      speaker: Max
      english: Please don't tell Mom.
      korean: 엄마한테는 말하지 마세요.
    - id: s-3415-08
      speaker: Aunt
      english: Go lie down. I'll bring some warm water.
      korean: 가서 누워 있어. 따뜻한 물 갖다줄게.
      notes:
        - phrase: lie down
          meaning: 눕다
          explanation: 잠깐 쉬려고 눕는 거예요. 자러 가는 것은 go to bed예요.

- id: d-3416
  level: A1
  topic: Health
  title: A loose tooth
  voices: { Zoe: female, Grandpa: male }
  sentences:
    - id: s-3416-00
      speaker: Zoe
      english: Look, Grandpa! My tooth is loose.
      korean: 할아버지, 보세요! 이가 흔들려요.
      notes:
        - phrase: loose
          meaning: 흔들리는, 헐거운
          explanation: 끝소리는 '스'예요. '즈'로 끝나는 lose(잃다)와 달라요.
    - id: s-3416-01
      speaker: Grandpa
      english: Do you want me to pull it?
      korean: 할아버지가 뽑아 줄까?
    - id: s-3416-02
      speaker: Zoe
      english: No! Don't touch it!
      korean: 싫어요! 만지지 마세요!
    - id: s-3416-03
      speaker: Grandpa
      english: Okay. Here, have an apple.
      korean: 알았다. 자, 사과나 하나 먹으렴.

- id: d-3417
  level: A1
  topic: Health
  title: Calling the dentist
  voices: { Clerk: male, Priya: female }
  sentences:
    - id: s-3417-00
      speaker: Clerk
      english: Doctor Lee's office. How can I help?
      korean: 이 원장님 치과입니다. 무엇을 도와드릴까요?
    - id: s-3417-01
      speaker: Priya
      english: Hi, I have a toothache.
      korean: 안녕하세요, 이가 아파서요.
      notes:
        - phrase: toothache
          meaning: 치통
          explanation: ache는 '에이크'로 읽어요. back이나 ear 뒤에도 붙여요.
    - id: s-3417-02
      speaker: Priya
      english: Can I come in today?
      korean: 오늘 가도 될까요?
      notes:
        - phrase: come in
          meaning: (병원에) 가다
          explanation: 듣는 사람이 있는 곳으로 갈 때는 go가 아니라 come이에요.
    - id: s-3417-03
      speaker: Clerk
      english: We're very busy. How about tomorrow?
      korean: 오늘은 예약이 많아서요. 내일은 어떠세요?
    - id: s-3417-04
      speaker: Priya
      english: I can't wait. It really hurts.
      korean: 못 기다리겠어요. 정말 아파요.
    - id: s-3417-05
      speaker: Priya
      english: I can't even drink water.
      korean: 물도 못 마시겠어요.
    - id: s-3417-06
      speaker: Clerk
      english: I see. One moment, please.
      korean: 그러시군요. 잠시만요.
    - id: s-3417-07
      speaker: Clerk
      english: Can you come right now?
      korean: 지금 바로 오실 수 있어요?
    - id: s-3417-08
      speaker: Priya
      english: Yes! I'm on my way.
      korean: 네! 바로 갈게요.
      notes:
        - phrase: on my way
          meaning: 가는 중인
          explanation: 이미 가고 있을 때도, 지금 막 나설 때도 써요.

- id: d-3418
  level: A1
  topic: Health
  title: Allergic to cats
  voices: { Beth: female, Isaac: male }
  sentences:
    - id: s-3418-00
      speaker: Beth
      english: Isaac, are you crying?
      korean: 아이작, 너 울어?
    - id: s-3418-01
      speaker: Isaac
      english: No, my eyes are itchy.
      korean: 아니, 눈이 가려워서 그래.
    - id: s-3418-02
      speaker: Isaac
      english: And I have a runny nose.
      korean: 콧물도 나고.
      notes:
        - phrase: runny nose
          meaning: 콧물이 흐르는 코
          explanation: run에는 '흐르다'라는 뜻도 있어요. 막힌 코는 stuffy nose예요.
    - id: s-3418-03
      speaker: Beth
      english: Is it a cold?
      korean: 감기야?
    - id: s-3418-04
      speaker: Isaac
      english: I don't think so. Do you have a cat?
      korean: 아닌 것 같아. 너 고양이 키워?
    - id: s-3418-05
      speaker: Beth
      english: I have three. Why?
      korean: 세 마리 키워. 왜?
    - id: s-3418-06
      speaker: Isaac
      english: I'm allergic to cats.
      korean: 나 고양이 알레르기 있거든.
      notes:
        - phrase: allergic to
          meaning: ~에 알레르기가 있는
          explanation: "'알레르기'가 아니라 '얼러직'처럼 읽고 '러'에 힘을 줘요."
    - id: s-3418-07
      speaker: Beth
      english: Oh no, you're sitting on their bed!
      korean: 어떡해, 거기 고양이들 자는 자리야!
    - id: s-3418-08
      speaker: Isaac
      english: Can we talk outside?
      korean: 우리 밖에서 얘기할까?

- id: d-3419
  level: A1
  topic: Health
  title: How to stop hiccups
  voices: { Ray: male, Dana: female }
  sentences:
    - id: s-3419-00
      speaker: Ray
      english: Help, I have the hiccups again.
      korean: 도와줘, 또 딸꾹질이 나.
      notes:
        - phrase: have the hiccups
          meaning: 딸꾹질이 나다
          explanation: 여러 번 이어지니까 복수로 쓰고 보통 the를 붙여요.
    - id: s-3419-01
      speaker: Dana
      english: Look, there's a spider on your head!
      korean: 어, 네 머리에 거미 있다!
    - id: s-3419-02
      speaker: Ray
      english: What? Where? Get it off!
      korean: 뭐? 어디? 떼어 줘!
    - id: s-3419-03
      speaker: Dana
      english: Just kidding. How are your hiccups?
      korean: 농담이야. 딸꾹질은 어때?
    - id: s-3419-04
      speaker: Ray
      english: Hey, they're gone!
      korean: 어, 멈췄다!
      notes:
        - phrase: they're gone
          meaning: 없어졌다
          explanation: 통증이나 증상이 사라졌을 때 be gone을 써요.

- id: d-3420
  level: A1
  topic: Health
  title: A fall in the park
  voices: { Grace: female, Tom: male, Andre: male-2 }
  sentences:
    - id: s-3420-00
      speaker: Grace
      english: Sir, are you okay?
      korean: 저기요, 괜찮으세요?
    - id: s-3420-01
      speaker: Tom
      english: I'm not sure. It's really icy.
      korean: 잘 모르겠어요. 길이 심하게 얼었네요.
    - id: s-3420-02
      speaker: Andre
      english: Don't get up yet.
      korean: 아직 일어나지 마세요.
    - id: s-3420-03
      speaker: Grace
      english: Where does it hurt?
      korean: 어디가 아프세요?
      notes:
        - phrase: Where does it hurt
          meaning: 어디가 아파요
          explanation: 아픈 부위를 묻는 말이에요. Where are you sick이라고 하지 않아요.
    - id: s-3420-04
      speaker: Tom
      english: My right hand.
      korean: 오른손이요.
    - id: s-3420-05
      speaker: Grace
      english: Is your head okay?
      korean: 머리는 괜찮으세요?
    - id: s-3420-06
      speaker: Tom
      english: Yes, my head is fine.
      korean: 네, 머리는 괜찮아요.
    - id: s-3420-07
      speaker: Grace
      english: Can you move your fingers?
      korean: 손가락 움직일 수 있으세요?
    - id: s-3420-08
      speaker: Tom
      english: Only a little.
      korean: 조금밖에 안 움직여요.
    - id: s-3420-09
      speaker: Andre
      english: There's a hospital across the street.
      korean: 길 건너에 병원이 있어요.
      notes:
        - phrase: across the street
          meaning: 길 건너에
          explanation: across는 위치를, cross는 건너는 동작을 말해요.
    - id: s-3420-10
      speaker: Grace
      english: We can walk there with you.
      korean: 저희가 같이 가 드릴게요.
    - id: s-3420-11
      speaker: Andre
      english: Take your time. I have your bag.
      korean: 천천히 하세요. 가방은 제가 들었어요.
      notes:
        - phrase: Take your time
          meaning: 천천히 하세요
          explanation: 서두르지 않아도 된다고 안심시키는 말이에요.

- id: d-3421
  level: A1
  topic: Health
  title: Heavy shoes
  voices: { Nurse: female, Hugo: male }
  sentences:
    - id: s-3421-00
      speaker: Nurse
      english: How tall are you?
      korean: 키가 어떻게 되세요?
      notes:
        - phrase: How tall
          meaning: 키가 얼마나
          explanation: 사람 키에는 high가 아니라 tall을 써요.
    - id: s-3421-01
      speaker: Hugo
      english: About six feet.
      korean: 6피트쯤 돼요.
    - id: s-3421-02
      speaker: Nurse
      english: Okay, now stand here, please.
      korean: 네, 이제 여기 올라서세요.
    - id: s-3421-03
      speaker: Nurse
      english: Two hundred pounds.
      korean: 200파운드네요.
      notes:
        - phrase: pounds
          meaning: 파운드
          explanation: 미국에서는 몸무게를 파운드로 말해요. 200파운드는 약 91킬로그램이에요.
    - id: s-3421-04
      speaker: Hugo
      english: That can't be right.
      korean: 그럴 리가 없는데요.
    - id: s-3421-05
      speaker: Hugo
      english: These shoes are very heavy.
      korean: 이 신발이 아주 무겁거든요.
    - id: s-3421-06
      speaker: Nurse
      english: You can take them off.
      korean: 벗으셔도 돼요.
      notes:
        - phrase: take them off
          meaning: 그것을 벗다
          explanation: 신발은 두 짝이라 them으로 받고, take와 off 사이에 넣어요.
    - id: s-3421-07
      speaker: Hugo
      english: Okay. How about now?
      korean: 네. 지금은요?
    - id: s-3421-08
      speaker: Nurse
      english: One hundred ninety-eight.
      korean: 198파운드예요.
    - id: s-3421-09
      speaker: Hugo
      english: Great. Please write that number down.
      korean: 좋아요. 그 숫자로 적어 주세요.

- id: d-3422
  level: A1
  topic: Health
  title: Sunscreen first
  voices: { Mia: female, Jay: male }
  sentences:
    - id: s-3422-00
      speaker: Mia
      english: Wait, put on some sunscreen first.
      korean: 잠깐, 선크림부터 발라.
      notes:
        - phrase: sunscreen
          meaning: 선크림
          explanation: 미국에서는 sun cream보다 sunscreen이나 sunblock이라고 해요.
    - id: s-3422-01
      speaker: Jay
      english: Why? It's cloudy today.
      korean: 왜? 오늘 흐리잖아.
    - id: s-3422-02
      speaker: Mia
      english: You need it on cloudy days, too.
      korean: 흐린 날에도 발라야 돼.
    - id: s-3422-03
      speaker: Jay
      english: Fine. Can you do my back?
      korean: 알았어. 등에 좀 발라 줄래?

- id: d-3423
  level: A1
  topic: Health
  title: Ninety years young
  voices: { Ken: male, Ruth: female }
  sentences:
    - id: s-3423-00
      speaker: Ken
      english: I see you here every morning.
      korean: 매일 아침 여기서 뵙네요.
    - id: s-3423-01
      speaker: Ruth
      english: Yes, I always go for a walk.
      korean: 네, 산책은 꼭 나와요.
      notes:
        - phrase: go for a walk
          meaning: 산책하러 가다
          explanation: walk 자리에 run이나 swim을 넣어도 돼요.
    - id: s-3423-02
      speaker: Ruth
      english: I'm ninety, you know.
      korean: 내가 이래 봬도 아흔이에요.
    - id: s-3423-03
      speaker: Ken
      english: Ninety? You look great!
      korean: 아흔이요? 정말 정정하시네요!
    - id: s-3423-04
      speaker: Ken
      english: What's your secret?
      korean: 비결이 뭐예요?
      notes:
        - phrase: secret
          meaning: 비결
          explanation: "'비밀' 말고도 건강이나 성공의 비결이라는 뜻으로 자주 써요."
    - id: s-3423-05
      speaker: Ruth
      english: I sleep well, and I don't worry.
      korean: 잘 자고 걱정을 안 해요.
    - id: s-3423-06
      speaker: Ken
      english: Do you eat anything special?
      korean: 특별히 드시는 게 있어요?
    - id: s-3423-07
      speaker: Ruth
      english: Fish, vegetables, and a little chocolate.
      korean: 생선, 채소, 그리고 초콜릿 조금이요.
    - id: s-3423-08
      speaker: Ken
      english: Can I walk with you?
      korean: 같이 걸어도 될까요?
    - id: s-3423-09
      speaker: Ruth
      english: Sure, but I'm fast. Try to keep up.
      korean: 그래요, 그런데 내가 좀 빨라요. 잘 따라와요.
      notes:
        - phrase: keep up
          meaning: 뒤처지지 않고 따라가다
          explanation: 상대의 속도에 맞춘다는 뜻이에요. '키펍'처럼 이어 읽어요.

- id: d-3424
  level: A1
  topic: Health
  title: A nosebleed
  voices: { Sora: female, Bill: male }
  sentences:
    - id: s-3424-00
      speaker: Sora
      english: Bill, your nose is bleeding!
      korean: 빌, 너 코피 나!
      notes:
        - phrase: is bleeding
          meaning: 피가 나고 있다
          explanation: 피는 blood, 피가 나는 것은 bleed예요. 피 나는 부위가 주어예요.
    - id: s-3424-01
      speaker: Bill
      english: Oh no. Do I look up?
      korean: 이런. 고개를 들어야 하나?
    - id: s-3424-02
      speaker: Sora
      english: No, look down and hold your nose.
      korean: 아니, 고개 숙이고 코를 꽉 잡아.
    - id: s-3424-03
      speaker: Bill
      english: For how long?
      korean: 얼마 동안?
    - id: s-3424-04
      speaker: Sora
      english: Ten minutes. I'll watch the clock.
      korean: 10분. 시간은 내가 볼게.

- id: d-3425
  level: A1
  topic: Health
  title: Asleep in yoga class
  voices: { Teacher: male, Fay: female }
  sentences:
    - id: s-3425-00
      speaker: Teacher
      english: Now lie on your back.
      korean: 이제 등을 대고 누우세요.
      notes:
        - phrase: on your back
          meaning: 등을 대고
          explanation: 바닥에 닿는 부위를 on 뒤에 써요. 엎드리는 것은 on your stomach이에요.
    - id: s-3425-01
      speaker: Fay
      english: Oh, I like this part.
      korean: 아, 이 부분 마음에 들어요.
    - id: s-3425-02
      speaker: Teacher
      english: Close your eyes and breathe in.
      korean: 눈을 감고 숨을 들이쉬세요.
      notes:
        - phrase: breathe in
          meaning: 숨을 들이쉬다
          explanation: 내쉬는 것은 breathe out이에요. breathe의 ea는 '이'로 길게 소리 내요.
    - id: s-3425-03
      speaker: Teacher
      english: Stay there for five minutes.
      korean: 5분 동안 그대로 계세요.
    - id: s-3425-04
      speaker: Teacher
      english: Fay? Fay, wake up.
      korean: 페이 님? 페이 님, 일어나세요.
    - id: s-3425-05
      speaker: Fay
      english: What? Where is everyone?
      korean: 네? 다들 어디 갔어요?
    - id: s-3425-06
      speaker: Teacher
      english: At home. Class is over.
      korean: 집에 갔죠. 수업 끝났어요.
      notes:
        - phrase: is over
          meaning: 끝났다
          explanation: 수업, 영화, 경기처럼 시간이 정해진 일이 끝났을 때 써요.
    - id: s-3425-07
      speaker: Fay
      english: Wow, yoga really is good for me.
      korean: 와, 요가가 저한테 정말 잘 맞네요.

- id: d-3426
  level: A1
  topic: Health
  title: Grandpa's pill box
  voices: { Elena: female, Grandpa: male }
  sentences:
    - id: s-3426-00
      speaker: Elena
      english: Grandpa, it's time for your medicine.
      korean: 할아버지, 약 드실 시간이에요.
    - id: s-3426-01
      speaker: Grandpa
      english: Again? I have so many pills.
      korean: 또? 약이 너무 많구나.
      notes:
        - phrase: pills
          meaning: 알약
          explanation: medicine은 약 전체를, pill은 셀 수 있는 알약을 말해요.
    - id: s-3426-02
      speaker: Grandpa
      english: Which one do I take now?
      korean: 지금은 어느 걸 먹어야 하니?
    - id: s-3426-03
      speaker: Elena
      english: The white one. It's for your heart.
      korean: 하얀 거요. 심장약이에요.
      notes:
        - phrase: The white one
          meaning: 하얀 것
          explanation: 같은 명사를 되풀이하지 않으려고 one으로 받아요.
    - id: s-3426-04
      speaker: Grandpa
      english: And the blue one?
      korean: 파란 건?
    - id: s-3426-05
      speaker: Elena
      english: You take that before bed.
      korean: 그건 주무시기 전에 드시는 거예요.
      notes:
        - phrase: before bed
          meaning: 자기 전에
          explanation: 잠자는 시간을 뜻하는 bed에는 the를 붙이지 않아요.
    - id: s-3426-06
      speaker: Grandpa
      english: I always forget.
      korean: 늘 잊어버린단 말이야.
    - id: s-3426-07
      speaker: Elena
      english: I know, so I have a present.
      korean: 그래서 선물을 가져왔어요.
    - id: s-3426-08
      speaker: Grandpa
      english: A box? What's it for?
      korean: 상자? 어디에 쓰는 거냐?
      notes:
        - phrase: What's it for
          meaning: 어디에 쓰는 거야
          explanation: 물건의 용도를 묻는 말이에요. 끝의 for를 또렷하게 말해요.
    - id: s-3426-09
      speaker: Elena
      english: Look, it has all seven days.
      korean: 보세요, 요일 일곱 개가 다 있어요.
    - id: s-3426-10
      speaker: Elena
      english: The top is for the morning.
      korean: 위 칸은 아침 약이에요.
    - id: s-3426-11
      speaker: Grandpa
      english: And the bottom is for the night?
      korean: 그럼 아래 칸은 밤에 먹는 거고?
    - id: s-3426-12
      speaker: Elena
      english: You got it!
      korean: 바로 그거예요!
      notes:
        - phrase: You got it
          meaning: 바로 그거예요
          explanation: 상대가 제대로 이해했을 때 써요. got it은 '가릿'처럼 들려요.
    - id: s-3426-13
      speaker: Grandpa
      english: That's easy. I like it.
      korean: 쉽구나. 마음에 든다.
    - id: s-3426-14
      speaker: Grandpa
      english: I have just one question.
      korean: 하나만 물어보자.
    - id: s-3426-15
      speaker: Elena
      english: Sure, go ahead.
      korean: 네, 말씀하세요.
      notes:
        - phrase: go ahead
          meaning: 어서 하세요
          explanation: 말이나 행동을 해도 좋다고 할 때 써요.
    - id: s-3426-16
      speaker: Grandpa
      english: What day is it today?
      korean: 오늘이 무슨 요일이냐?
    - id: s-3426-17
      speaker: Elena
      english: It's Tuesday, so open this one.
      korean: 화요일이니까 이 칸을 여세요.

- id: d-3427
  level: A1
  topic: Health
  title: Nothing green on the plate
  voices: { Wendy: female, Nate: male }
  sentences:
    - id: s-3427-00
      speaker: Wendy
      english: Do you ever eat vegetables?
      korean: 너 채소를 먹긴 하니?
      notes:
        - phrase: Do you ever
          meaning: ~하긴 해?
          explanation: 평소에 한 번이라도 하는지 물을 때 ever를 넣어요.
    - id: s-3427-01
      speaker: Nate
      english: Sure. French fries are potatoes.
      korean: 그럼. 감자튀김도 감자잖아.
    - id: s-3427-02
      speaker: Wendy
      english: I mean green vegetables.
      korean: 초록색 채소 말이야.
    - id: s-3427-03
      speaker: Nate
      english: I don't like the taste.
      korean: 난 그 맛이 싫어.
    - id: s-3427-04
      speaker: Wendy
      english: But they're good for you.
      korean: 그래도 몸에 좋잖아.
      notes:
        - phrase: good for you
          meaning: 몸에 좋은
          explanation: body를 넣지 않아도 건강에 좋다는 뜻이 돼요.
    - id: s-3427-05
      speaker: Wendy
      english: Try my salad. Just one bite.
      korean: 내 샐러드 먹어 봐. 딱 한 입만.
    - id: s-3427-06
      speaker: Nate
      english: Hey, that's not bad.
      korean: 어, 괜찮은데.
    - id: s-3427-07
      speaker: Wendy
      english: Good. You can have half.
      korean: 잘됐다. 반은 너 먹어.

- id: d-3428
  level: A1
  topic: Health
  title: Don't come too close
  voices: { Ian: male, Cleo: female }
  sentences:
    - id: s-3428-00
      speaker: Ian
      english: Don't come too close. I have a cold.
      korean: 너무 가까이 오지 마. 나 감기 걸렸어.
      notes:
        - phrase: have a cold
          meaning: 감기에 걸려 있다
          explanation: a를 꼭 넣어요. I'm cold는 그냥 춥다는 말이에요.
    - id: s-3428-01
      speaker: Cleo
      english: Okay, your soup is by the door.
      korean: 알았어, 수프는 문 옆에 뒀어.
    - id: s-3428-02
      speaker: Cleo
      english: Get well soon!
      korean: 얼른 나아!
      notes:
        - phrase: Get well soon
          meaning: 얼른 나아
          explanation: 문병 카드나 문자에도 그대로 쓰는 인사예요.

- id: d-3429
  level: A1
  topic: Health
  title: Dizzy on a hot day
  voices: { Alma: female, Coach: male }
  sentences:
    - id: s-3429-00
      speaker: Alma
      english: Coach, I feel dizzy.
      korean: 코치님, 어지러워요.
      notes:
        - phrase: feel dizzy
          meaning: 어지럽다
          explanation: dizzy의 z는 혀를 입천장에 붙이지 않고 떨리게 소리 내요.
    - id: s-3429-01
      speaker: Coach
      english: Stop running. Sit under this tree.
      korean: 그만 뛰어. 이 나무 밑에 앉아.
    - id: s-3429-02
      speaker: Alma
      english: It's so hot today.
      korean: 오늘 너무 더워요.
    - id: s-3429-03
      speaker: Coach
      english: Where's your water bottle?
      korean: 물병은 어디 있어?
    - id: s-3429-04
      speaker: Alma
      english: At home, on the table.
      korean: 집 식탁 위에요.
    - id: s-3429-05
      speaker: Coach
      english: Here's a new one. Drink it slowly.
      korean: 여기 새 거 있다. 천천히 마셔.
    - id: s-3429-06
      speaker: Coach
      english: And put this cold towel on your neck.
      korean: 그리고 이 찬 수건을 목에 대.
    - id: s-3429-07
      speaker: Alma
      english: I feel better. Can I run now?
      korean: 좀 나아졌어요. 이제 뛰어도 돼요?
    - id: s-3429-08
      speaker: Coach
      english: No, that's enough for today.
      korean: 안 돼, 오늘은 여기까지야.
      notes:
        - phrase: that's enough for today
          meaning: 오늘은 여기까지
          explanation: 운동이나 수업을 마칠 때 자주 하는 말이에요.

- id: d-3430
  level: A1
  topic: Health
  title: Ten hours in a chair
  voices: { Paul: male, Doctor: female }
  sentences:
    - id: s-3430-00
      speaker: Paul
      english: My back hurts every evening.
      korean: 저녁마다 허리가 아파요.
      notes:
        - phrase: My back
          meaning: 내 허리, 등
          explanation: 아픈 허리는 back이에요. waist는 허리둘레를 말할 때 써요.
    - id: s-3430-01
      speaker: Doctor
      english: What do you do?
      korean: 무슨 일을 하세요?
    - id: s-3430-02
      speaker: Paul
      english: I drive a taxi.
      korean: 택시 운전을 해요.
    - id: s-3430-03
      speaker: Doctor
      english: How many hours a day?
      korean: 하루에 몇 시간이요?
      notes:
        - phrase: a day
          meaning: 하루에
          explanation: 여기서 a는 '~마다'라는 뜻이에요. a week도 같은 식으로 써요.
    - id: s-3430-04
      speaker: Paul
      english: Ten, sometimes twelve.
      korean: 열 시간, 가끔은 열두 시간이요.
    - id: s-3430-05
      speaker: Doctor
      english: That's a long time to sit.
      korean: 너무 오래 앉아 계시네요.
    - id: s-3430-06
      speaker: Doctor
      english: Get out and walk every hour.
      korean: 한 시간마다 내려서 걸으세요.
    - id: s-3430-07
      speaker: Paul
      english: Is five minutes okay?
      korean: 5분이면 될까요?
    - id: s-3430-08
      speaker: Doctor
      english: Yes, that's a good start.
      korean: 네, 그렇게 시작하시면 좋아요.
      notes:
        - phrase: a good start
          meaning: 좋은 출발
          explanation: 작은 노력이라도 시작으로는 충분하다고 격려하는 말이에요.

- id: d-3431
  level: A1
  topic: Health
  title: New shoes, sore feet
  voices: { Gina: female, Luis: male }
  sentences:
    - id: s-3431-00
      speaker: Gina
      english: Slow down! My feet hurt.
      korean: 천천히 가! 발 아파.
      notes:
        - phrase: Slow down
          meaning: 속도를 줄여
          explanation: 걸음, 운전, 말이 너무 빠를 때 모두 쓸 수 있어요.
    - id: s-3431-01
      speaker: Luis
      english: Are those new shoes?
      korean: 그거 새 신발이야?
    - id: s-3431-02
      speaker: Gina
      english: Yes, they're pretty but too small.
      korean: 응, 예쁜데 너무 작아.
    - id: s-3431-03
      speaker: Luis
      english: Let's sit here for a minute.
      korean: 여기 잠깐 앉았다 가자.

- id: d-3432
  level: A1
  topic: Health
  title: The bear goes first
  voices: { Doctor: male, Emmy: female, Dad: male-2 }
  sentences:
    - id: s-3432-00
      speaker: Doctor
      english: Hi, Emmy. Can I listen to your heart?
      korean: 안녕, 에미. 심장 소리 좀 들어 봐도 될까?
      notes:
        - phrase: listen to
          meaning: ~을 귀 기울여 듣다
          explanation: 듣는 대상 앞에 to를 꼭 붙여요. listen의 t는 소리 나지 않아요.
    - id: s-3432-01
      speaker: Emmy
      english: No! I want to go home.
      korean: 싫어요! 집에 갈래요.
    - id: s-3432-02
      speaker: Dad
      english: Sorry, she's afraid of doctors.
      korean: 죄송해요, 애가 의사 선생님을 무서워해요.
      notes:
        - phrase: afraid of
          meaning: ~을 무서워하는
          explanation: be동사와 함께 쓰고, 무서운 대상은 of 뒤에 와요.
    - id: s-3432-03
      speaker: Doctor
      english: That's okay. Who's this bear?
      korean: 괜찮습니다. 이 곰은 누구니?
    - id: s-3432-04
      speaker: Emmy
      english: His name is Honey.
      korean: 얘 이름은 허니예요.
    - id: s-3432-05
      speaker: Doctor
      english: Can Honey go first?
      korean: 허니가 먼저 해도 될까?
      notes:
        - phrase: go first
          meaning: 먼저 하다
          explanation: 어디로 가는 것이 아니라 순서가 먼저라는 뜻이에요.
    - id: s-3432-06
      speaker: Emmy
      english: Okay. Is he sick?
      korean: 네. 허니 아파요?
    - id: s-3432-07
      speaker: Doctor
      english: No, he's a very healthy bear.
      korean: 아니, 아주 건강한 곰이야.
    - id: s-3432-08
      speaker: Dad
      english: See? It doesn't hurt.
      korean: 봤지? 안 아파.
    - id: s-3432-09
      speaker: Emmy
      english: Okay, now it's my turn.
      korean: 좋아요, 이제 제 차례예요.
      notes:
        - phrase: my turn
          meaning: 내 차례
          explanation: turn은 명사로 '차례'예요. 네 차례는 your turn이에요.

- id: d-3433
  level: A1
  topic: Health
  title: An early night
  voices: { Drew: male, Kate: female }
  sentences:
    - id: s-3433-00
      speaker: Drew
      english: You're going to bed? It's only nine.
      korean: 자러 가? 이제 아홉 시인데.
    - id: s-3433-01
      speaker: Kate
      english: I need eight hours of sleep.
      korean: 난 여덟 시간은 자야 돼.
      notes:
        - phrase: eight hours of sleep
          meaning: 여덟 시간의 잠
          explanation: 여기서 sleep은 명사예요. hours의 h는 소리 내지 않아요.
    - id: s-3433-02
      speaker: Kate
      english: And I swim at five thirty.
      korean: 그리고 다섯 시 반에 수영하잖아.
    - id: s-3433-03
      speaker: Drew
      english: In the morning? Every day?
      korean: 새벽에? 매일?
    - id: s-3433-04
      speaker: Kate
      english: Three times a week. Come with me!
      korean: 일주일에 세 번. 같이 가자!
    - id: s-3433-05
      speaker: Drew
      english: No way. I'm not a morning person.
      korean: 절대 싫어. 난 아침형 인간이 아니야.
      notes:
        - phrase: a morning person
          meaning: 아침형 인간
          explanation: 밤에 쌩쌩한 사람은 a night person이라고 해요.
    - id: s-3433-06
      speaker: Kate
      english: There's an evening class, too.
      korean: 저녁반도 있어.
    - id: s-3433-07
      speaker: Drew
      english: Okay, I can try that one.
      korean: 그래, 그건 해 볼 수 있겠다.
