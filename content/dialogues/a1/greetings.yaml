- id: d-1000
  level: A1
  topic: Greetings
  title: The new neighbor next door
  voices: { Alan: male, Soyeon: female }
  sentences:
    - id: s-1000-00
      speaker: Alan
      english: Hi there! Are you new here?
      korean: 안녕하세요! 새로 오셨어요?
      notes:
        - phrase: Hi there
          meaning: 안녕하세요
          explanation: 이름을 모르는 사람에게도 친근하게 건네는 인사예요. there에 별 뜻은 없어요.
    - id: s-1000-01
      speaker: Soyeon
      english: Yes, this is my first week.
      korean: 네, 이번 주가 첫 주예요.
    - id: s-1000-02
      speaker: Alan
      english: I'm Alan. I live next door.
      korean: 앨런이에요. 옆집에 살아요.
      notes:
        - phrase: next door
          meaning: 옆집에
          explanation: live 뒤에 in이나 at 없이 바로 붙여요.
    - id: s-1000-03
      speaker: Soyeon
      english: Hi, Alan. I'm Soyeon.
      korean: 안녕하세요, 앨런. 저는 소연이에요.
    - id: s-1000-04
      speaker: Soyeon
      english: Is that your garden? It's beautiful.
      korean: 저게 댁의 정원이에요? 참 예쁘네요.
    - id: s-1000-05
      speaker: Alan
      english: Thanks. Do you like tomatoes?
      korean: 고마워요. 토마토 좋아하세요?
    - id: s-1000-06
      speaker: Soyeon
      english: I love them.
      korean: 아주 좋아해요.
    - id: s-1000-07
      speaker: Alan
      english: Then come over and take some.
      korean: 그럼 건너와서 좀 가져가세요.
      notes:
        - phrase: come over
          meaning: (우리 집에) 들르다
          explanation: 이웃이나 친구를 집으로 가볍게 부를 때 써요.

- id: d-1001
  level: A1
  topic: Greetings
  title: Have a good weekend
  voices: { Rita: female, Sean: male }
  sentences:
    - id: s-1001-00
      speaker: Rita
      english: Bye, Sean. Have a good weekend!
      korean: 갈게요, 숀. 주말 잘 보내요!
    - id: s-1001-01
      speaker: Sean
      english: You, too. See you Monday.
      korean: 리타 씨도요. 월요일에 봐요.
      notes:
        - phrase: You, too
          meaning: 그쪽도요
          explanation: 받은 인사를 돌려줄 때는 Me, too가 아니라 You, too라고 해요.

- id: d-1002
  level: A1
  topic: Greetings
  title: Please call me Liz
  voices: { Liz: female, Hojin: male }
  sentences:
    - id: s-1002-00
      speaker: Hojin
      english: Hello. Are you Mrs. Taylor?
      korean: 안녕하세요. 테일러 부인이세요?
    - id: s-1002-01
      speaker: Liz
      english: Yes, but please call me Liz.
      korean: 네, 그냥 리즈라고 불러요.
      notes:
        - phrase: call me
          meaning: ~라고 불러 주세요
          explanation: 뒤에 이름이 오면 전화하라는 말이 아니라 그렇게 불러 달라는 뜻이에요.
    - id: s-1002-02
      speaker: Hojin
      english: Is that really okay?
      korean: 정말 그래도 돼요?
    - id: s-1002-03
      speaker: Hojin
      english: You're my friend's mother.
      korean: 친구 어머니신데요.
    - id: s-1002-04
      speaker: Liz
      english: Of course. Everyone calls me that.
      korean: 그럼요. 다들 그렇게 불러요.
    - id: s-1002-05
      speaker: Hojin
      english: Okay, Mrs. Liz.
      korean: 알겠습니다, 리즈 부인.
    - id: s-1002-06
      speaker: Liz
      english: Just Liz is fine.
      korean: 그냥 리즈면 돼요.
      notes:
        - phrase: is fine
          meaning: ~이면 돼요
          explanation: 그 정도로 충분하니 더 격식을 차리지 말라는 느낌이에요.
    - id: s-1002-07
      speaker: Hojin
      english: Okay, Liz. I need some practice.
      korean: 네, 리즈. 연습이 좀 필요하겠어요.

- id: d-1003
  level: A1
  topic: Greetings
  title: This is my brother
  voices: { Anna: female, Mike: male, Theo: male-2 }
  sentences:
    - id: s-1003-00
      speaker: Anna
      english: Mike, this is my brother, Theo.
      korean: 마이크, 이쪽은 내 남동생 테오야.
      notes:
        - phrase: this is
          meaning: 이쪽은 ~이야
          explanation: 옆에 있는 사람을 소개할 때는 보통 he나 she 대신 this로 시작해요.
    - id: s-1003-01
      speaker: Mike
      english: Hi, Theo. Good to meet you.
      korean: 안녕, 테오. 만나서 반가워.
    - id: s-1003-02
      speaker: Theo
      english: Hi. Are you in Anna's class?
      korean: 안녕하세요. 애나 누나랑 같은 반이에요?
    - id: s-1003-03
      speaker: Mike
      english: Yes, I sit behind her.
      korean: 응, 애나 뒤에 앉아.
    - id: s-1003-04
      speaker: Mike
      english: Wow, you two look alike.
      korean: 와, 너희 둘 닮았다.
      notes:
        - phrase: look alike
          meaning: 서로 닮다
          explanation: 닮은 사람들을 함께 주어로 써요. 한 사람이 주어면 look like를 써요.
    - id: s-1003-05
      speaker: Anna
      english: Everyone says that.
      korean: 다들 그렇게 말해.
    - id: s-1003-06
      speaker: Theo
      english: We have the same nose.
      korean: 코가 똑같거든요.
    - id: s-1003-07
      speaker: Anna
      english: We're going to the park. Come with us!
      korean: 우리 공원 가는 길이야. 같이 가자!
      notes:
        - phrase: Come with us
          meaning: 같이 가자
          explanation: 우리 일행에 끼라고 할 때는 go보다 come을 써요.
    - id: s-1003-08
      speaker: Mike
      english: Sure, let me get my bike.
      korean: 좋아, 자전거 가져올게.

- id: d-1004
  level: A1
  topic: Greetings
  title: Hello to the bus driver
  voices: { Driver: male, Pearl: female }
  sentences:
    - id: s-1004-00
      speaker: Pearl
      english: Good morning! How are you today?
      korean: 안녕하세요! 오늘 어떠세요?
    - id: s-1004-01
      speaker: Driver
      english: Pretty good, thanks. And you?
      korean: 꽤 좋아요, 고마워요. 손님은요?
      notes:
        - phrase: Pretty good
          meaning: 꽤 좋아요
          explanation: 여기서 pretty는 '꽤'라는 뜻이에요. I'm fine만큼 흔한 대답이에요.
    - id: s-1004-02
      speaker: Pearl
      english: A little sleepy.
      korean: 조금 졸려요.
    - id: s-1004-03
      speaker: Driver
      english: There's a seat in the back.
      korean: 뒤쪽에 자리 하나 있어요.

- id: d-1005
  level: A1
  topic: Greetings
  title: Where are you from?
  voices: { Lucas: male, Dami: female }
  sentences:
    - id: s-1005-00
      speaker: Lucas
      english: Hi, I'm Lucas. Where are you from?
      korean: 안녕하세요, 루카스예요. 어디서 오셨어요?
      notes:
        - phrase: Where are you from
          meaning: 어디 출신이에요?
          explanation: 나라나 고향을 물어요. 출신은 변하지 않으니 현재형으로 말해요.
    - id: s-1005-01
      speaker: Dami
      english: I'm from Korea. How about you?
      korean: 한국에서 왔어요. 루카스 씨는요?
      notes:
        - phrase: How about you
          meaning: 그쪽은요?
          explanation: 받은 질문을 되풀이하지 않고 그대로 돌려줄 수 있어요.
    - id: s-1005-02
      speaker: Lucas
      english: Brazil. Are you from Seoul?
      korean: 브라질이요. 서울에서 오셨어요?
    - id: s-1005-03
      speaker: Dami
      english: No, from a small town by the sea.
      korean: 아니요, 바닷가 작은 마을에서요.
    - id: s-1005-04
      speaker: Lucas
      english: Me, too! I miss the beach.
      korean: 저도요! 바다가 그리워요.
    - id: s-1005-05
      speaker: Dami
      english: And I miss the fish.
      korean: 저는 생선이 그립고요.
    - id: s-1005-06
      speaker: Lucas
      english: I know a good fish market here.
      korean: 제가 여기 괜찮은 생선 시장을 알아요.
    - id: s-1005-07
      speaker: Dami
      english: Really? Please show me after class.
      korean: 정말요? 수업 끝나고 알려 주세요.
      notes:
        - phrase: after class
          meaning: 수업 끝나고
          explanation: the 없이 써요. after work, after school도 마찬가지예요.

- id: d-1006
  level: A1
  topic: Greetings
  title: Partners in the first class
  voices: { Marco: male, Jane: female }
  sentences:
    - id: s-1006-00
      speaker: Marco
      english: Excuse me, is this seat free?
      korean: 실례지만 이 자리 비었나요?
      notes:
        - phrase: is this seat free
          meaning: 이 자리 비었나요?
          explanation: Is this seat taken?으로 물으면 Yes와 No의 뜻이 반대가 되니 잘 들어야 해요.
    - id: s-1006-01
      speaker: Jane
      english: Yes, please sit down.
      korean: 네, 앉으세요.
    - id: s-1006-02
      speaker: Marco
      english: I don't know anyone here.
      korean: 여기 아는 사람이 아무도 없네요.
    - id: s-1006-03
      speaker: Jane
      english: Me neither. I'm Jane.
      korean: 저도요. 저는 제인이에요.
      notes:
        - phrase: Me neither
          meaning: 저도 안 그래요
          explanation: 부정문에 맞장구칠 때는 Me, too 대신 이 말을 써요.
    - id: s-1006-04
      speaker: Marco
      english: I'm Marco. Is this your first class?
      korean: 마르코예요. 수업은 처음이세요?
    - id: s-1006-05
      speaker: Jane
      english: Yes, and I'm a little nervous.
      korean: 네, 그래서 조금 긴장돼요.
      notes:
        - phrase: nervous
          meaning: 긴장한
          explanation: 발표나 첫 만남을 앞두고 떨리는 마음이에요. 신경질 난다는 뜻이 아니에요.
    - id: s-1006-06
      speaker: Marco
      english: Do you want to be partners?
      korean: 우리 짝 할까요?
    - id: s-1006-07
      speaker: Jane
      english: Yes, I'd like that.
      korean: 네, 좋아요.

- id: d-1007
  level: A1
  topic: Greetings
  title: Good night, Grandma
  voices: { Grandma: female, Timmy: male }
  sentences:
    - id: s-1007-00
      speaker: Timmy
      english: Good night, Grandma.
      korean: 할머니, 안녕히 주무세요.
    - id: s-1007-01
      speaker: Grandma
      english: Good night, dear. Sweet dreams.
      korean: 잘 자라, 아가. 좋은 꿈 꾸렴.
      notes:
        - phrase: Sweet dreams
          meaning: 좋은 꿈 꿔
          explanation: 가족이나 연인에게 하는 잠자리 인사예요. 복수형으로 말해요.
    - id: s-1007-02
      speaker: Timmy
      english: Can you leave the door open?
      korean: 문 열어 두시면 안 돼요?
    - id: s-1007-03
      speaker: Grandma
      english: Of course. See you in the morning.
      korean: 그러마. 아침에 보자.

- id: d-1008
  level: A1
  topic: Greetings
  title: What do you do?
  voices: { Helena: female, Jiho: male }
  sentences:
    - id: s-1008-00
      speaker: Helena
      english: So, what do you do?
      korean: 그런데 무슨 일 하세요?
      notes:
        - phrase: what do you do
          meaning: 무슨 일 하세요?
          explanation: 직업을 묻는 말이에요. 지금 뭘 하는지는 What are you doing?으로 물어요.
    - id: s-1008-01
      speaker: Jiho
      english: I'm a nurse.
      korean: 간호사예요.
      notes:
        - phrase: a nurse
          meaning: 간호사
          explanation: 직업을 말할 때는 앞에 a나 an을 붙여요.
    - id: s-1008-02
      speaker: Helena
      english: Oh, where do you work?
      korean: 아, 어디서 일하세요?
    - id: s-1008-03
      speaker: Jiho
      english: At the children's hospital. And you?
      korean: 어린이 병원에서요. 헬레나 씨는요?
    - id: s-1008-04
      speaker: Helena
      english: I have a small flower shop.
      korean: 작은 꽃집을 해요.
    - id: s-1008-05
      speaker: Jiho
      english: The one across from the hospital?
      korean: 병원 맞은편에 있는 거요?
      notes:
        - phrase: across from
          meaning: ~의 맞은편에
          explanation: 기준이 되는 건물을 뒤에 붙여 위치를 설명해요.
    - id: s-1008-06
      speaker: Helena
      english: Yes, that's my shop!
      korean: 네, 그게 제 가게예요!
    - id: s-1008-07
      speaker: Jiho
      english: I walk by it every day.
      korean: 매일 그 앞을 지나가요.
    - id: s-1008-08
      speaker: Helena
      english: Come in and say hello next time.
      korean: 다음엔 들어와서 인사해요.

- id: d-1009
  level: A1
  topic: Greetings
  title: Cold morning at the bus stop
  voices: { Ed: male, Nancy: female }
  sentences:
    - id: s-1009-00
      speaker: Ed
      english: It's cold today, isn't it?
      korean: 오늘 춥네요, 그렇죠?
      notes:
        - phrase: isn't it
          meaning: 그렇죠?
          explanation: 끝을 내려 말하면 질문이라기보다 맞장구를 바라는 말이 돼요.
    - id: s-1009-01
      speaker: Nancy
      english: Yes, it's freezing!
      korean: 네, 너무 추워요!
      notes:
        - phrase: freezing
          meaning: 몹시 추운
          explanation: very cold를 한 단어로 말해요. 내가 추우면 I'm freezing이에요.
    - id: s-1009-02
      speaker: Ed
      english: I see you here every morning.
      korean: 아침마다 여기서 뵙네요.
    - id: s-1009-03
      speaker: Nancy
      english: Yes, you always have that green hat.
      korean: 네, 늘 그 초록 모자를 쓰고 계시죠.
    - id: s-1009-04
      speaker: Ed
      english: I'm Ed, by the way.
      korean: 참, 저는 에드예요.
      notes:
        - phrase: by the way
          meaning: 참, 그런데
          explanation: 이야기를 나누다가 뒤늦게 이름을 밝힐 때 자연스러워요.
    - id: s-1009-05
      speaker: Nancy
      english: I'm Nancy. Which bus do you take?
      korean: 낸시예요. 몇 번 버스 타세요?
    - id: s-1009-06
      speaker: Ed
      english: The number ten. Here it comes.
      korean: 10번이요. 저기 오네요.
    - id: s-1009-07
      speaker: Nancy
      english: Stay warm, Ed!
      korean: 따뜻하게 다니세요, 에드!

- id: d-1010
  level: A1
  topic: Greetings
  title: What's up?
  voices: { Jake: male, Yena: female }
  sentences:
    - id: s-1010-00
      speaker: Jake
      english: Hey! What's up?
      korean: 안녕! 별일 없어?
      notes:
        - phrase: What's up
          meaning: 별일 없어?
          explanation: 친구끼리 하는 가벼운 인사예요. I'm fine보다는 Not much로 답해요.
    - id: s-1010-01
      speaker: Yena
      english: Not much. I'm going to the library.
      korean: 별일 없어. 도서관 가는 중이야.
    - id: s-1010-02
      speaker: Jake
      english: Cool. See you later!
      korean: 그렇구나. 나중에 봐!

- id: d-1011
  level: A1
  topic: Greetings
  title: Meet our new baby
  voices: { Carol: female, Dennis: male }
  sentences:
    - id: s-1011-00
      speaker: Carol
      english: Dennis! Is this your baby?
      korean: 데니스! 얘가 그 아기예요?
    - id: s-1011-01
      speaker: Dennis
      english: Yes, this is Sophie.
      korean: 네, 소피예요.
    - id: s-1011-02
      speaker: Carol
      english: Congratulations! She's beautiful.
      korean: 축하해요! 정말 예쁘네요.
      notes:
        - phrase: Congratulations
          meaning: 축하해요
          explanation: 끝에 s를 붙여요. 생일에는 보통 이 말 대신 Happy birthday를 써요.
    - id: s-1011-03
      speaker: Carol
      english: How old is she?
      korean: 태어난 지 얼마나 됐어요?
    - id: s-1011-04
      speaker: Dennis
      english: She's three weeks old.
      korean: 3주 됐어요.
      notes:
        - phrase: three weeks old
          meaning: 생후 3주인
          explanation: 아기 나이는 years 자리에 weeks나 months를 넣어 말해요.
    - id: s-1011-05
      speaker: Carol
      english: She has your eyes.
      korean: 눈이 아빠를 닮았네요.
      notes:
        - phrase: has your eyes
          meaning: 눈이 닮았다
          explanation: 가족끼리 닮은 부위는 have로 말해요.
    - id: s-1011-06
      speaker: Carol
      english: And how's your wife?
      korean: 아내분은 어때요?
    - id: s-1011-07
      speaker: Dennis
      english: She's tired, but very happy.
      korean: 피곤하지만 아주 행복해해요.
    - id: s-1011-08
      speaker: Carol
      english: Can I bring you dinner tomorrow?
      korean: 내일 저녁을 좀 갖다줄까요?
    - id: s-1011-09
      speaker: Dennis
      english: Yes, please. That's very kind.
      korean: 네, 부탁해요. 정말 친절하시네요.

- id: d-1012
  level: A1
  topic: Greetings
  title: No Peter at this number
  voices: { Caller: female, Sangho: male }
  sentences:
    - id: s-1012-00
      speaker: Sangho
      english: Hello?
      korean: 여보세요?
    - id: s-1012-01
      speaker: Caller
      english: Hi. Can I speak to Peter?
      korean: 안녕하세요. 피터와 통화할 수 있을까요?
      notes:
        - phrase: speak to
          meaning: ~와 통화하다
          explanation: 전화로 누구를 바꿔 달라고 할 때 써요. change라고 하지 않아요.
    - id: s-1012-02
      speaker: Sangho
      english: Sorry, you have the wrong number.
      korean: 죄송하지만 전화 잘못 거셨어요.
      notes:
        - phrase: the wrong number
          meaning: 잘못 건 번호
          explanation: 영어로는 틀린 번호를 '가지고 있다'고 해서 have와 함께 써요.
    - id: s-1012-03
      speaker: Caller
      english: Oh, I'm sorry. Have a nice day.
      korean: 아, 죄송해요. 좋은 하루 보내세요.

- id: d-1013
  level: A1
  topic: Greetings
  title: Meeting my host family
  voices: { Linda: female, Junho: male, Bill: male-2 }
  sentences:
    - id: s-1013-00
      speaker: Linda
      english: Excuse me, are you Junho?
      korean: 실례지만 준호 맞나요?
    - id: s-1013-01
      speaker: Junho
      english: Yes, that's me.
      korean: 네, 저예요.
      notes:
        - phrase: that's me
          meaning: 저예요
          explanation: 누가 내 이름을 부르며 찾을 때 하는 대답이에요.
    - id: s-1013-02
      speaker: Linda
      english: Welcome to Chicago! I'm Linda.
      korean: 시카고에 온 걸 환영해요! 린다예요.
      notes:
        - phrase: Welcome to
          meaning: ~에 온 걸 환영해요
          explanation: 장소 앞에 to를 써요. home 앞에서는 to 없이 Welcome home이에요.
    - id: s-1013-03
      speaker: Linda
      english: And this is my husband, Bill.
      korean: 그리고 이쪽은 남편 빌이에요.
    - id: s-1013-04
      speaker: Bill
      english: Hi! We're so glad you're here.
      korean: 안녕하세요! 와 줘서 정말 기뻐요.
    - id: s-1013-05
      speaker: Junho
      english: Thank you for having me.
      korean: 저를 받아 주셔서 감사합니다.
      notes:
        - phrase: for having me
          meaning: 맞아 주셔서
          explanation: 남의 집에 초대받거나 머물게 됐을 때 하는 감사 인사예요.
    - id: s-1013-06
      speaker: Bill
      english: Are you tired?
      korean: 피곤해요?
    - id: s-1013-07
      speaker: Junho
      english: A little. It's a long flight.
      korean: 조금요. 비행시간이 길어서요.
    - id: s-1013-08
      speaker: Bill
      english: Let me take your bag.
      korean: 가방 들어 줄게요.
      notes:
        - phrase: Let me
          meaning: 내가 ~할게요
          explanation: 뒤에 동사원형을 붙여 먼저 돕겠다고 나설 때 써요.
    - id: s-1013-09
      speaker: Junho
      english: Sorry, my English is slow.
      korean: 죄송해요, 제가 영어가 느려요.
    - id: s-1013-10
      speaker: Linda
      english: You're doing great.
      korean: 아주 잘하고 있어요.
      notes:
        - phrase: doing great
          meaning: 잘하고 있는
          explanation: 애쓰고 있는 사람을 격려하는 말이에요. 안부에 답할 때도 써요.
    - id: s-1013-11
      speaker: Linda
      english: Do we talk too fast?
      korean: 우리 말이 너무 빠른가요?
    - id: s-1013-12
      speaker: Junho
      english: Yes, sometimes.
      korean: 네, 가끔요.
    - id: s-1013-13
      speaker: Bill
      english: Just tell us, okay?
      korean: 그럴 땐 그냥 말해요, 알았죠?
    - id: s-1013-14
      speaker: Junho
      english: Okay. This is from my parents.
      korean: 네. 이건 저희 부모님이 드리는 거예요.
    - id: s-1013-15
      speaker: Linda
      english: Oh, how nice!
      korean: 어머, 고마워라!
      notes:
        - phrase: how nice
          meaning: 참 고맙기도 해라
          explanation: How 뒤에 형용사 하나만 붙이면 짧은 감탄이 돼요.
    - id: s-1013-16
      speaker: Bill
      english: Let's go home. Your room is ready.
      korean: 집에 갑시다. 방은 준비해 뒀어요.

- id: d-1014
  level: A1
  topic: Greetings
  title: Bless you
  voices: { Ron: male, Mabel: female }
  sentences:
    - id: s-1014-00
      speaker: Ron
      english: Bless you! Do you have a cold?
      korean: 저런! 감기 걸렸어요?
      notes:
        - phrase: Bless you
          meaning: (재채기한 사람에게) 저런
          explanation: 누가 재채기하면 모르는 사이라도 흔히 건네는 말이에요. 들으면 Thank you로 답해요.
    - id: s-1014-01
      speaker: Mabel
      english: Thank you. No, it's the flowers.
      korean: 고마워요. 아니요, 꽃 때문이에요.
    - id: s-1014-02
      speaker: Ron
      english: Let me close the window.
      korean: 창문 닫아 드릴게요.

- id: d-1015
  level: A1
  topic: Greetings
  title: Happy New Year, neighbor
  voices: { Gus: male, Hayoon: female }
  sentences:
    - id: s-1015-00
      speaker: Gus
      english: Happy New Year!
      korean: 새해 복 많이 받으세요!
    - id: s-1015-01
      speaker: Hayoon
      english: Same to you, Gus!
      korean: 거스 씨도요!
      notes:
        - phrase: Same to you
          meaning: 그쪽도요
          explanation: 명절 인사나 덕담을 그대로 돌려줄 때 써요.
    - id: s-1015-02
      speaker: Hayoon
      english: Why are you out so early?
      korean: 왜 이렇게 일찍 나오셨어요?
    - id: s-1015-03
      speaker: Gus
      english: I'm going for a run.
      korean: 달리기하러 가요.
      notes:
        - phrase: going for a run
          meaning: 달리러 가는
          explanation: go for a 뒤에 walk나 swim을 넣어도 돼요.
    - id: s-1015-04
      speaker: Hayoon
      english: Do you run every day?
      korean: 매일 달리세요?
    - id: s-1015-05
      speaker: Gus
      english: Yes, starting today.
      korean: 네, 오늘부터요.
      notes:
        - phrase: starting today
          meaning: 오늘부터
          explanation: 새로 시작하는 시점은 from보다 starting으로 말할 때가 많아요.
    - id: s-1015-06
      speaker: Hayoon
      english: Good luck! Be careful on the ice.
      korean: 힘내세요! 빙판길 조심하시고요.
    - id: s-1015-07
      speaker: Gus
      english: I will. See you!
      korean: 그럴게요. 또 봐요!

- id: d-1016
  level: A1
  topic: Greetings
  title: I like your scarf
  voices: { Tara: female, Wonho: male }
  sentences:
    - id: s-1016-00
      speaker: Tara
      english: Good morning. I like your scarf!
      korean: 안녕하세요. 목도리 예쁘네요!
      notes:
        - phrase: I like your
          meaning: ~ 멋지네요
          explanation: 옷이나 소지품을 칭찬하는 흔한 방법이에요. 갖고 싶다는 뜻은 아니에요.
    - id: s-1016-01
      speaker: Wonho
      english: This? Oh, no, it's very old.
      korean: 이거요? 아, 아니에요, 아주 낡은 거예요.
    - id: s-1016-02
      speaker: Tara
      english: But it looks great on you.
      korean: 그래도 정말 잘 어울려요.
      notes:
        - phrase: looks great on you
          meaning: 잘 어울리다
          explanation: 옷을 주어로 하고 입은 사람 앞에 on을 써요.
    - id: s-1016-03
      speaker: Wonho
      english: Well, thank you.
      korean: 음, 고마워요.
    - id: s-1016-04
      speaker: Wonho
      english: It's a gift from my sister.
      korean: 누나가 준 선물이에요.
    - id: s-1016-05
      speaker: Tara
      english: Blue is your color.
      korean: 파란색이 잘 받네요.
      notes:
        - phrase: your color
          meaning: 잘 받는 색
          explanation: 그 사람에게 특히 잘 어울리는 색이라는 칭찬이에요.
    - id: s-1016-06
      speaker: Wonho
      english: She says that, too.
      korean: 누나도 그렇게 말해요.
    - id: s-1016-07
      speaker: Tara
      english: Well, she's right.
      korean: 누나 말이 맞네요.

- id: d-1017
  level: A1
  topic: Greetings
  title: Sorry, wrong person
  voices: { Phil: male, Woman: female }
  sentences:
    - id: s-1017-00
      speaker: Phil
      english: Hey, Susan! Wait for me!
      korean: 수전! 같이 가!
    - id: s-1017-01
      speaker: Woman
      english: Sorry, do I know you?
      korean: 죄송한데 저 아세요?
      notes:
        - phrase: do I know you
          meaning: 저 아세요?
          explanation: 우리말과 반대로 '내가 그쪽을 아나요?'라고 물어요.
    - id: s-1017-02
      speaker: Phil
      english: Oh! My friend has the same coat.
      korean: 앗! 제 친구가 똑같은 코트를 입어서요.
    - id: s-1017-03
      speaker: Woman
      english: That's okay. It's a popular coat.
      korean: 괜찮아요. 많이들 입는 코트예요.

- id: d-1018
  level: A1
  topic: Greetings
  title: Time to go home
  voices: { Irma: female, Cliff: male }
  sentences:
    - id: s-1018-00
      speaker: Cliff
      english: Oh, look at the time!
      korean: 이런, 시간이 벌써 이렇게 됐네!
      notes:
        - phrase: look at the time
          meaning: 벌써 시간이 이렇게 됐네
          explanation: 자리에서 일어나겠다는 신호로 자주 쓰는 말이에요.
    - id: s-1018-01
      speaker: Cliff
      english: I have to go now.
      korean: 나 이제 가야겠다.
    - id: s-1018-02
      speaker: Irma
      english: Already? It's only nine.
      korean: 벌써? 9시밖에 안 됐는데.
      notes:
        - phrase: Already
          meaning: 벌써?
          explanation: 한 단어만 끝을 올려 말하면 아쉬움이나 놀람이 전해져요.
    - id: s-1018-03
      speaker: Cliff
      english: I start work at six tomorrow.
      korean: 내일 6시에 일을 시작하거든.
    - id: s-1018-04
      speaker: Irma
      english: Okay. Thanks for coming.
      korean: 그래. 와 줘서 고마워.
    - id: s-1018-05
      speaker: Cliff
      english: I always have fun here.
      korean: 여기 오면 늘 재밌어.
    - id: s-1018-06
      speaker: Irma
      english: Do you have your phone and keys?
      korean: 휴대폰이랑 열쇠는 챙겼어?
    - id: s-1018-07
      speaker: Cliff
      english: Yes, I have everything.
      korean: 응, 다 챙겼어.
    - id: s-1018-08
      speaker: Irma
      english: Good. Drive safe!
      korean: 좋아. 운전 조심해!
      notes:
        - phrase: Drive safe
          meaning: 운전 조심해
          explanation: 차로 떠나는 사람에게 하는 인사예요. 말할 때는 safely 대신 safe도 많이 써요.

- id: d-1019
  level: A1
  topic: Greetings
  title: How do I say your name?
  voices: { Teacher: male, Eunseo: female }
  sentences:
    - id: s-1019-00
      speaker: Teacher
      english: How do I say your name?
      korean: 이름을 어떻게 발음하나요?
      notes:
        - phrase: How do I say
          meaning: ~을 어떻게 발음해요?
          explanation: 낯선 이름은 짐작하기보다 이렇게 물어보는 게 예의예요.
    - id: s-1019-01
      speaker: Eunseo
      english: It's Eunseo.
      korean: 은서예요.
    - id: s-1019-02
      speaker: Teacher
      english: One more time, slowly, please.
      korean: 한 번 더, 천천히 말해 줄래요?
      notes:
        - phrase: One more time
          meaning: 한 번 더
          explanation: 잘 못 들었을 때 please만 붙여도 충분한 부탁이 돼요.
    - id: s-1019-03
      speaker: Eunseo
      english: It's hard. You can call me Amy.
      korean: 어려워요. 에이미라고 부르셔도 돼요.
    - id: s-1019-04
      speaker: Teacher
      english: Which name do you like?
      korean: 어느 이름이 좋아요?
    - id: s-1019-05
      speaker: Eunseo
      english: I like my Korean name.
      korean: 제 한국 이름이 좋아요.
    - id: s-1019-06
      speaker: Teacher
      english: Then I want to learn it.
      korean: 그럼 그 이름을 배우고 싶네요.
    - id: s-1019-07
      speaker: Teacher
      english: Eunseo. Is that right?
      korean: 은서. 맞나요?
    - id: s-1019-08
      speaker: Eunseo
      english: Yes, that's very close!
      korean: 네, 아주 비슷해요!
      notes:
        - phrase: close
          meaning: 거의 맞는
          explanation: 정답에 가깝다는 뜻이에요. 이때는 끝을 z가 아니라 s로 발음해요.

- id: d-1020
  level: A1
  topic: Greetings
  title: Say hi to your mom
  voices: { Mrs. Kelly: female, Danny: male }
  sentences:
    - id: s-1020-00
      speaker: Mrs. Kelly
      english: Danny? Look at you! You're so tall!
      korean: 대니니? 어머나! 키가 정말 크구나!
      notes:
        - phrase: Look at you
          meaning: 어머, 얘 좀 봐
          explanation: 달라지거나 멋져진 모습에 감탄하는 말이에요.
    - id: s-1020-01
      speaker: Danny
      english: Hi, Mrs. Kelly. Nice to see you.
      korean: 켈리 아주머니, 안녕하세요. 반가워요.
      notes:
        - phrase: Nice to see you
          meaning: (또 봐서) 반가워요
          explanation: 이미 아는 사람에게는 meet 대신 see를 써요.
    - id: s-1020-02
      speaker: Mrs. Kelly
      english: How old are you now?
      korean: 이제 몇 살이니?
    - id: s-1020-03
      speaker: Danny
      english: I'm sixteen.
      korean: 열여섯 살이에요.
    - id: s-1020-04
      speaker: Mrs. Kelly
      english: And how's your mother?
      korean: 어머니는 잘 지내시고?
    - id: s-1020-05
      speaker: Danny
      english: She's fine. She has a new job.
      korean: 잘 지내세요. 새 직장에 다니세요.
    - id: s-1020-06
      speaker: Mrs. Kelly
      english: Please say hi to her for me.
      korean: 내 안부 좀 전해 주렴.
      notes:
        - phrase: say hi to
          meaning: ~에게 안부를 전하다
          explanation: 끝에 for me를 붙이면 '나 대신'이라는 뜻이 더해져요.
    - id: s-1020-07
      speaker: Danny
      english: I will. She often talks about you.
      korean: 그럴게요. 엄마가 아주머니 얘기 자주 하세요.

- id: d-1021
  level: A1
  topic: Greetings
  title: After you
  voices: { Hal: male, Joyce: female }
  sentences:
    - id: s-1021-00
      speaker: Hal
      english: Good afternoon. After you.
      korean: 안녕하세요. 먼저 타세요.
      notes:
        - phrase: After you
          meaning: 먼저 가세요
          explanation: 문이나 엘리베이터 앞에서 양보하는 말이에요. 나는 그다음에 가겠다는 뜻이에요.
    - id: s-1021-01
      speaker: Joyce
      english: Thank you. Which floor?
      korean: 고맙습니다. 몇 층 가세요?
    - id: s-1021-02
      speaker: Hal
      english: Seven, please.
      korean: 7층 부탁해요.
    - id: s-1021-03
      speaker: Joyce
      english: Oh, me too. We're neighbors!
      korean: 어, 저도요. 이웃이네요!

- id: d-1022
  level: A1
  topic: Greetings
  title: Welcome back to the office
  voices: { Nadia: female, Kurt: male }
  sentences:
    - id: s-1022-00
      speaker: Nadia
      english: Kurt, welcome back!
      korean: 커트, 돌아와서 반가워요!
      notes:
        - phrase: welcome back
          meaning: 돌아와서 반가워요
          explanation: 휴가나 병가를 마치고 온 사람을 맞는 인사예요.
    - id: s-1022-01
      speaker: Nadia
      english: How are you feeling?
      korean: 몸은 좀 어때요?
      notes:
        - phrase: How are you feeling
          meaning: 몸은 어때요?
          explanation: 아팠던 사람에게는 How are you에 feeling을 붙여 물어요.
    - id: s-1022-02
      speaker: Kurt
      english: Much better, thanks.
      korean: 훨씬 나아요, 고마워요.
    - id: s-1022-03
      speaker: Nadia
      english: Good. It's so quiet without you.
      korean: 다행이에요. 커트 씨가 없으면 너무 조용해요.
    - id: s-1022-04
      speaker: Kurt
      english: What's this on my desk?
      korean: 제 책상 위에 이건 뭐예요?
    - id: s-1022-05
      speaker: Nadia
      english: It's lemon tea, from the team.
      korean: 레몬차예요, 팀에서 준비했어요.
    - id: s-1022-06
      speaker: Kurt
      english: That's really nice.
      korean: 정말 고맙네요.
    - id: s-1022-07
      speaker: Nadia
      english: Take it easy today, okay?
      korean: 오늘은 쉬엄쉬엄해요, 알았죠?
      notes:
        - phrase: Take it easy
          meaning: 무리하지 마세요
          explanation: 쉬엄쉬엄하라는 뜻이고, 헤어질 때 인사로도 써요.

- id: d-1023
  level: A1
  topic: Greetings
  title: A new friend at the playground
  voices: { Lulu: female, Oliver: male }
  sentences:
    - id: s-1023-00
      speaker: Lulu
      english: Hi. What's your name?
      korean: 안녕. 넌 이름이 뭐야?
    - id: s-1023-01
      speaker: Oliver
      english: Oliver. I'm six and a half.
      korean: 올리버. 여섯 살 반이야.
      notes:
        - phrase: and a half
          meaning: ~ 반
          explanation: 숫자 뒤에 붙여요. 한 시간 반은 an hour and a half예요.
    - id: s-1023-02
      speaker: Lulu
      english: I'm Lulu. I'm seven.
      korean: 난 루루야. 일곱 살이야.
    - id: s-1023-03
      speaker: Lulu
      english: What are you making?
      korean: 뭐 만들고 있어?
    - id: s-1023-04
      speaker: Oliver
      english: A house for ants.
      korean: 개미 집.
    - id: s-1023-05
      speaker: Lulu
      english: Can I play, too?
      korean: 나도 같이 놀아도 돼?
      notes:
        - phrase: play
          meaning: 놀다
          explanation: 아이들이 놀 때 쓰는 말이에요. 어른이 친구와 노는 건 보통 hang out이에요.
    - id: s-1023-06
      speaker: Oliver
      english: Okay. You can make the door.
      korean: 그래. 넌 문 만들어.
    - id: s-1023-07
      speaker: Lulu
      english: Do you live near here?
      korean: 너 이 근처 살아?
      notes:
        - phrase: near here
          meaning: 이 근처에
          explanation: 앞에 in을 붙이지 않아요. around here도 같은 뜻이에요.
    - id: s-1023-08
      speaker: Oliver
      english: Yes, in that yellow house.
      korean: 응, 저 노란 집에.
    - id: s-1023-09
      speaker: Lulu
      english: The one with the fat cat?
      korean: 뚱뚱한 고양이 있는 집?
    - id: s-1023-10
      speaker: Oliver
      english: He's not fat. It's all hair.
      korean: 안 뚱뚱해. 다 털이야.
    - id: s-1023-11
      speaker: Lulu
      english: Oh, my dad is calling me.
      korean: 어, 아빠가 부르신다.
    - id: s-1023-12
      speaker: Oliver
      english: Can you come back tomorrow?
      korean: 내일 또 올 수 있어?
      notes:
        - phrase: come back
          meaning: 다시 오다
          explanation: 지금 있는 곳으로 돌아오면 come back, 다른 곳으로 돌아가면 go back이에요.
    - id: s-1023-13
      speaker: Lulu
      english: I think so. Are we friends now?
      korean: 그럴 것 같아. 우리 이제 친구야?
      notes:
        - phrase: I think so
          meaning: 그럴 것 같아
          explanation: 확실하지 않은 Yes예요. 반대는 I don't think so예요.
    - id: s-1023-14
      speaker: Oliver
      english: Yes. You can have this rock.
      korean: 응. 이 돌 너 가져.
    - id: s-1023-15
      speaker: Lulu
      english: Bye, Oliver. See you tomorrow!
      korean: 안녕, 올리버. 내일 봐!

- id: d-1024
  level: A1
  topic: Greetings
  title: I'm home
  voices: { Ted: male, Mona: female }
  sentences:
    - id: s-1024-00
      speaker: Ted
      english: Hi, honey. I'm home!
      korean: 여보, 나 왔어!
      notes:
        - phrase: I'm home
          meaning: 다녀왔어
          explanation: 집에 들어서면서 하는 말이에요. came이 아니라 현재형으로 말해요.
    - id: s-1024-01
      speaker: Mona
      english: Hi! How was your day?
      korean: 왔어? 오늘 하루 어땠어?
      notes:
        - phrase: How was your day
          meaning: 오늘 어땠어?
          explanation: 저녁에 만난 가족에게 흔히 묻는 말이에요. 한 단어로 답해도 돼요.
    - id: s-1024-02
      speaker: Ted
      english: Long. How about yours?
      korean: 길었어. 자기는?
    - id: s-1024-03
      speaker: Mona
      english: Busy. Let's talk over dinner.
      korean: 바빴어. 저녁 먹으면서 얘기하자.

- id: d-1025
  level: A1
  topic: Greetings
  title: How do you know Maria?
  voices: { Ivan: male, Beth: female }
  sentences:
    - id: s-1025-00
      speaker: Ivan
      english: Great party! I'm Ivan.
      korean: 파티 좋네요! 이반이에요.
    - id: s-1025-01
      speaker: Beth
      english: Hi, I'm Beth.
      korean: 안녕하세요, 베스예요.
    - id: s-1025-02
      speaker: Ivan
      english: How do you know Maria?
      korean: 마리아랑은 어떻게 아는 사이예요?
      notes:
        - phrase: How do you know
          meaning: ~와 어떻게 아는 사이예요?
          explanation: 파티에서 처음 본 사람에게 말을 걸기 좋은 질문이에요.
    - id: s-1025-03
      speaker: Beth
      english: We work together. And you?
      korean: 같이 일해요. 이반 씨는요?
      notes:
        - phrase: work together
          meaning: 같이 일하다
          explanation: "'동료'라는 단어를 몰라도 관계를 쉽게 설명할 수 있어요."
    - id: s-1025-04
      speaker: Ivan
      english: I'm her cousin.
      korean: 저는 사촌이에요.
    - id: s-1025-05
      speaker: Beth
      english: Oh, are you the singer?
      korean: 아, 가수라는 그분이세요?
    - id: s-1025-06
      speaker: Ivan
      english: No, that's my brother. I'm a cook.
      korean: 아니요, 그건 제 형이에요. 저는 요리사고요.
      notes:
        - phrase: a cook
          meaning: 요리사
          explanation: cooker라고 하면 사람이 아니라 조리 기구가 돼요.
    - id: s-1025-07
      speaker: Beth
      english: Is this your food? It's so good!
      korean: 이거 이반 씨가 한 음식이에요? 정말 맛있어요!
    - id: s-1025-08
      speaker: Ivan
      english: Yes. Try the little pies next.
      korean: 네. 다음엔 저 작은 파이도 드셔 보세요.

- id: d-1026
  level: A1
  topic: Greetings
  title: Good luck today
  voices: { Dad: male, Cora: female }
  sentences:
    - id: s-1026-00
      speaker: Dad
      english: Today's the big day!
      korean: 오늘이 바로 그날이구나!
      notes:
        - phrase: the big day
          meaning: 중요한 날
          explanation: 시험, 경기, 결혼식처럼 오래 준비한 날을 가리켜요.
    - id: s-1026-01
      speaker: Cora
      english: I know. My test is at nine.
      korean: 맞아요. 시험이 9시예요.
    - id: s-1026-02
      speaker: Dad
      english: Good luck. You can do it.
      korean: 잘 봐. 넌 할 수 있어.
      notes:
        - phrase: Good luck
          meaning: 잘해, 행운을 빌어
          explanation: 응원할 때 '파이팅' 대신 쓰는 말이에요. fighting은 싸운다는 뜻으로 들려요.
    - id: s-1026-03
      speaker: Cora
      english: Bye, Dad. I'll call you after.
      korean: 다녀올게요, 아빠. 끝나고 전화할게요.

- id: d-1027
  level: A1
  topic: Greetings
  title: A walk without Milo
  voices: { Joy: female, Arthur: male }
  sentences:
    - id: s-1027-00
      speaker: Joy
      english: Hi, Arthur. Where's Milo today?
      korean: 안녕하세요, 아서. 오늘은 마일로가 안 보이네요?
    - id: s-1027-01
      speaker: Arthur
      english: He's in the animal hospital.
      korean: 동물 병원에 있어요.
    - id: s-1027-02
      speaker: Joy
      english: Oh, I'm sorry to hear that.
      korean: 저런, 마음이 안 좋네요.
      notes:
        - phrase: sorry to hear that
          meaning: 안타깝네요
          explanation: 여기서 sorry는 사과가 아니라 안 좋은 소식에 건네는 위로예요.
    - id: s-1027-03
      speaker: Arthur
      english: He's very old now.
      korean: 이제 나이가 많거든요.
    - id: s-1027-04
      speaker: Joy
      english: Are you okay?
      korean: 괜찮으세요?
    - id: s-1027-05
      speaker: Arthur
      english: Not really. I don't like walking alone.
      korean: 별로요. 혼자 걷는 건 싫네요.
      notes:
        - phrase: alone
          meaning: 혼자
          explanation: 곁에 아무도 없다는 사실을 말해요. 외로운 감정은 lonely예요.
    - id: s-1027-06
      speaker: Joy
      english: Can I walk with you?
      korean: 제가 같이 걸어도 될까요?
    - id: s-1027-07
      speaker: Arthur
      english: Do you have time?
      korean: 시간 괜찮아요?
      notes:
        - phrase: Do you have time
          meaning: 시간 있어요?
          explanation: the를 넣어 Do you have the time?이라고 하면 몇 시냐는 질문이 돼요.
    - id: s-1027-08
      speaker: Joy
      english: I have all morning.
      korean: 오전 내내 괜찮아요.

- id: d-1028
  level: A1
  topic: Greetings
  title: Morning there, evening here
  voices: { Tutor: male, Mirae: female }
  sentences:
    - id: s-1028-00
      speaker: Tutor
      english: Good morning! Can you hear me?
      korean: 좋은 아침이에요! 제 말 들려요?
      notes:
        - phrase: hear me
          meaning: 내 말이 들리다
          explanation: 소리가 들리는지는 hear로 물어요. listen은 귀 기울여 듣는 거예요.
    - id: s-1028-01
      speaker: Mirae
      english: Yes, I can. But it's evening here.
      korean: 네, 들려요. 그런데 여기는 저녁이에요.
    - id: s-1028-02
      speaker: Tutor
      english: Oh, right! Good evening, then.
      korean: 아, 그렇죠! 그럼 좋은 저녁이에요.
      notes:
        - phrase: Good evening
          meaning: (저녁에) 안녕하세요
          explanation: 저녁에 만날 때 하는 인사예요. Good night은 헤어지거나 잘 때 써요.
    - id: s-1028-03
      speaker: Tutor
      english: What time is it there?
      korean: 거기는 몇 시예요?
    - id: s-1028-04
      speaker: Mirae
      english: It's ten at night.
      korean: 밤 10시예요.
    - id: s-1028-05
      speaker: Tutor
      english: And how's the weather?
      korean: 날씨는 어때요?
    - id: s-1028-06
      speaker: Mirae
      english: It's snowing. Look out my window!
      korean: 눈이 와요. 창밖 좀 보세요!
      notes:
        - phrase: It's snowing
          meaning: 눈이 오고 있다
          explanation: 날씨는 it을 주어로 해요. 눈이 '온다'고 come을 쓰지는 않아요.
    - id: s-1028-07
      speaker: Tutor
      english: Wow. It never snows here.
      korean: 와. 여기는 눈이 전혀 안 와요.
    - id: s-1028-08
      speaker: Tutor
      english: Let's talk about winter today.
      korean: 오늘은 겨울 얘기를 해 봐요.

- id: d-1029
  level: A1
  topic: Greetings
  title: No time to talk
  voices: { Val: female, Russ: male }
  sentences:
    - id: s-1029-00
      speaker: Russ
      english: Val! How's it going?
      korean: 밸! 잘 지내?
      notes:
        - phrase: How's it going
          meaning: 잘 지내?
          explanation: How are you보다 편한 인사예요. Good이라고 짧게 답해도 돼요.
    - id: s-1029-01
      speaker: Val
      english: Good, but I'm in a hurry.
      korean: 잘 지내, 그런데 지금 급해.
      notes:
        - phrase: in a hurry
          meaning: 급한, 서두르는
          explanation: 일이 많아 바쁜 건 busy, 당장 빨리 가야 하는 건 in a hurry예요.
    - id: s-1029-02
      speaker: Val
      english: Can I call you tonight?
      korean: 오늘 밤에 전화해도 돼?
    - id: s-1029-03
      speaker: Russ
      english: Sure. Go, go!
      korean: 그럼. 얼른 가!

- id: d-1030
  level: A1
  topic: Greetings
  title: Goodbye at the train station
  voices: { Aunt Sue: female, Minki: male }
  sentences:
    - id: s-1030-00
      speaker: Aunt Sue
      english: That's your train, Minki.
      korean: 민기야, 저게 네 기차다.
    - id: s-1030-01
      speaker: Minki
      english: I don't want to go.
      korean: 가기 싫어요.
    - id: s-1030-02
      speaker: Aunt Sue
      english: I know. Two weeks is so short.
      korean: 그러게. 2주는 너무 짧구나.
      notes:
        - phrase: I know
          meaning: 그러게
          explanation: 안다는 뜻 말고도 상대의 마음에 공감하는 맞장구로 써요.
    - id: s-1030-03
      speaker: Minki
      english: Thank you for everything.
      korean: 여러 가지로 감사했어요.
      notes:
        - phrase: for everything
          meaning: 여러모로
          explanation: 신세 진 사람과 헤어질 때 고마운 일을 한꺼번에 묶어 말해요.
    - id: s-1030-04
      speaker: Aunt Sue
      english: You're always welcome here.
      korean: 여긴 언제 와도 환영이야.
    - id: s-1030-05
      speaker: Aunt Sue
      english: Do you have your ticket?
      korean: 표는 있니?
    - id: s-1030-06
      speaker: Minki
      english: Yes, it's on my phone.
      korean: 네, 휴대폰에 있어요.
      notes:
        - phrase: on my phone
          meaning: 휴대폰에
          explanation: 휴대폰에 저장된 표나 사진은 in보다 on으로 말해요.
    - id: s-1030-07
      speaker: Aunt Sue
      english: Here, take this for the trip.
      korean: 자, 가는 길에 이거 먹어라.
    - id: s-1030-08
      speaker: Minki
      english: It's heavy! What's in it?
      korean: 무거워요! 뭐가 들었어요?
    - id: s-1030-09
      speaker: Aunt Sue
      english: Sandwiches, apples, and cookies.
      korean: 샌드위치, 사과, 쿠키.
    - id: s-1030-10
      speaker: Minki
      english: Can you come to Korea next year?
      korean: 내년에 한국에 오실 수 있어요?
    - id: s-1030-11
      speaker: Aunt Sue
      english: I hope so. Maybe in the spring.
      korean: 그러면 좋겠구나. 아마 봄쯤에.
      notes:
        - phrase: I hope so
          meaning: 그러면 좋겠다
          explanation: 장담은 못 하지만 그렇게 되길 바랄 때 하는 대답이에요.
    - id: s-1030-12
      speaker: Minki
      english: I'll miss you.
      korean: 보고 싶을 거예요.
    - id: s-1030-13
      speaker: Aunt Sue
      english: Come here. Give me a hug.
      korean: 이리 와. 한번 안아 보자.
      notes:
        - phrase: Give me a hug
          meaning: 안아 줘
          explanation: hug를 명사로 써서 give와 짝을 지어요. 가까운 사이의 흔한 작별 인사예요.
    - id: s-1030-14
      speaker: Minki
      english: Bye, Aunt Sue. Take care.
      korean: 안녕히 계세요, 수 이모. 건강하세요.
    - id: s-1030-15
      speaker: Aunt Sue
      english: Have a safe trip!
      korean: 조심해서 가렴!

- id: d-1031
  level: A1
  topic: Greetings
  title: We have the same name
  voices: { Kim: female, Mr. Kim: male }
  sentences:
    - id: s-1031-00
      speaker: Kim
      english: Hi, I'm Kim.
      korean: 안녕하세요, 킴이에요.
    - id: s-1031-01
      speaker: Mr. Kim
      english: Really? I'm Kim, too!
      korean: 정말요? 저도 김인데요!
    - id: s-1031-02
      speaker: Kim
      english: Is it your first name?
      korean: 그게 이름이에요?
      notes:
        - phrase: first name
          meaning: (성을 뺀) 이름
          explanation: 한국 이름에서는 뒤에 오지만 영어로는 그래도 first name이라고 해요.
    - id: s-1031-03
      speaker: Mr. Kim
      english: No, it's my family name.
      korean: 아니요, 성이에요.
    - id: s-1031-04
      speaker: Kim
      english: Mine is short for Kimberly.
      korean: 제 건 킴벌리를 줄인 거예요.
      notes:
        - phrase: short for
          meaning: ~을 줄인
          explanation: 애칭이나 약자의 원래 형태를 알려 줄 때 써요.
    - id: s-1031-05
      speaker: Kim
      english: Are there many Kims in Korea?
      korean: 한국에는 김씨가 많아요?
    - id: s-1031-06
      speaker: Mr. Kim
      english: Yes, about ten million.
      korean: 네, 천만 명쯤 돼요.
      notes:
        - phrase: ten million
          meaning: 천만
          explanation: million이 백만이라서 천만은 그 열 배로 말해요.
    - id: s-1031-07
      speaker: Kim
      english: Wow, I have a big family!
      korean: 와, 저 대가족이네요!

- id: d-1032
  level: A1
  topic: Greetings
  title: Sorry I'm late
  voices: { Brady: male, Suji: female }
  sentences:
    - id: s-1032-00
      speaker: Brady
      english: Hi! Sorry I'm late.
      korean: 안녕! 늦어서 미안해.
      notes:
        - phrase: Sorry I'm late
          meaning: 늦어서 미안해
          explanation: 지금 늦은 상태라서 was가 아니라 현재형으로 말해요.
    - id: s-1032-01
      speaker: Suji
      english: It's okay. It's only five minutes.
      korean: 괜찮아. 5분밖에 안 됐어.
    - id: s-1032-02
      speaker: Brady
      english: You look different today.
      korean: 오늘 달라 보인다.
      notes:
        - phrase: look different
          meaning: 달라 보이다
          explanation: look 뒤에 형용사를 바로 붙여요. look happy, look tired처럼 써요.
    - id: s-1032-03
      speaker: Suji
      english: Do I? Can you guess why?
      korean: 그래? 왜인지 맞혀 볼래?
    - id: s-1032-04
      speaker: Brady
      english: Is it your hair?
      korean: 머리 때문인가?
    - id: s-1032-05
      speaker: Suji
      english: No, my hair is the same.
      korean: 아니, 머리는 그대로야.
    - id: s-1032-06
      speaker: Brady
      english: Oh, you have new glasses!
      korean: 아, 안경 새로 했구나!
    - id: s-1032-07
      speaker: Suji
      english: That's right. Now let's go in.
      korean: 맞아. 이제 들어가자.
      notes:
        - phrase: go in
          meaning: 들어가다
          explanation: 어디인지 뻔할 때는 장소 없이 써요. 일상에서는 enter보다 자연스러워요.

- id: d-1033
  level: A1
  topic: Greetings
  title: The new player on the team
  voices: { Coach: female, Pablo: male, Will: male-2 }
  sentences:
    - id: s-1033-00
      speaker: Coach
      english: Everyone, say hello to Pablo.
      korean: 얘들아, 파블로한테 인사하자.
    - id: s-1033-01
      speaker: Coach
      english: He's our new player.
      korean: 새로 온 선수야.
    - id: s-1033-02
      speaker: Pablo
      english: Hi, everyone. I'm happy to be here.
      korean: 얘들아, 안녕. 함께하게 돼서 기뻐.
      notes:
        - phrase: happy to be here
          meaning: 함께하게 되어 기쁜
          explanation: 새 팀이나 모임에서 첫인사로 쓰기 좋아요.
    - id: s-1033-03
      speaker: Will
      english: Welcome to the team. I'm Will.
      korean: 우리 팀에 온 걸 환영해. 난 윌이야.
    - id: s-1033-04
      speaker: Coach
      english: Will, can you show him around?
      korean: 윌, 파블로한테 여기저기 안내해 줄래?
      notes:
        - phrase: show him around
          meaning: 구경시켜 주다
          explanation: 처음 온 사람을 데리고 다니며 어디에 뭐가 있는지 알려 주는 거예요.
    - id: s-1033-05
      speaker: Will
      english: Sure. Follow me, Pablo.
      korean: 네. 따라와, 파블로.
    - id: s-1033-06
      speaker: Pablo
      english: Is the coach nice?
      korean: 코치님은 좋으셔?
    - id: s-1033-07
      speaker: Will
      english: Yes, but always be on time.
      korean: 응, 그래도 시간은 꼭 지켜.
      notes:
        - phrase: on time
          meaning: 제시간에
          explanation: 정해진 시각에 늦지 않는다는 뜻이에요. 버스나 기차에도 써요.

- id: d-1034
  level: A1
  topic: Greetings
  title: A visitor at the front desk
  voices: { Clerk: male, Ms. Yoon: female }
  sentences:
    - id: s-1034-00
      speaker: Clerk
      english: Good afternoon. Can I help you?
      korean: 안녕하세요. 어떻게 오셨어요?
    - id: s-1034-01
      speaker: Ms. Yoon
      english: Hello. I'm here to see Mr. Green.
      korean: 안녕하세요. 그린 씨를 뵈러 왔어요.
      notes:
        - phrase: I'm here to
          meaning: ~하러 왔어요
          explanation: 방문 목적은 I came to보다 이렇게 현재형으로 많이 말해요.
    - id: s-1034-02
      speaker: Clerk
      english: May I have your name?
      korean: 성함이 어떻게 되세요?
      notes:
        - phrase: May I have
          meaning: ~을 알려 주시겠어요?
          explanation: 이름이나 전화번호를 공손하게 물을 때 써요.
    - id: s-1034-03
      speaker: Ms. Yoon
      english: It's Grace Yoon. Here's my card.
      korean: 그레이스 윤입니다. 여기 명함이요.
      notes:
        - phrase: my card
          meaning: 제 명함
          explanation: 미국에서 명함은 name card가 아니라 business card, 줄여서 card예요.
    - id: s-1034-04
      speaker: Clerk
      english: Welcome, Ms. Yoon. You're a little early.
      korean: 어서 오세요, 윤 선생님. 조금 일찍 오셨네요.
    - id: s-1034-05
      speaker: Ms. Yoon
      english: That's okay. I can wait.
      korean: 괜찮아요. 기다릴게요.
    - id: s-1034-06
      speaker: Clerk
      english: Please sit over there.
      korean: 저쪽에 앉아 계세요.
    - id: s-1034-07
      speaker: Clerk
      english: I'll tell him you're here.
      korean: 오셨다고 전하겠습니다.

- id: d-1035
  level: A1
  topic: Greetings
  title: Grandpa turns eighty
  voices: { Nina: female, Grandpa: male }
  sentences:
    - id: s-1035-00
      speaker: Nina
      english: Happy birthday, Grandpa!
      korean: 할아버지, 생신 축하드려요!
    - id: s-1035-01
      speaker: Grandpa
      english: Nina! What a surprise!
      korean: 니나야! 이게 웬일이냐!
      notes:
        - phrase: What a surprise
          meaning: 이게 웬일이야
          explanation: 뜻밖의 사람이나 선물을 반길 때 하는 감탄이에요.
    - id: s-1035-02
      speaker: Grandpa
      english: Aren't you in New York?
      korean: 너 뉴욕에 있는 거 아니었니?
    - id: s-1035-03
      speaker: Nina
      english: Not today. You're only eighty once.
      korean: 오늘은 아니죠. 팔순은 한 번뿐이잖아요.
    - id: s-1035-04
      speaker: Grandpa
      english: How long can you stay?
      korean: 얼마나 있다 갈 수 있니?
      notes:
        - phrase: How long
          meaning: 얼마나 오래
          explanation: 기간을 묻는 말이에요. 답은 흔히 for나 until로 시작해요.
    - id: s-1035-05
      speaker: Nina
      english: Until Sunday. And this is for you.
      korean: 일요일까지요. 그리고 이건 선물이에요.
      notes:
        - phrase: this is for you
          meaning: 이거 받으세요
          explanation: 선물을 건넬 때 present라는 말 없이도 이렇게 해요.
    - id: s-1035-06
      speaker: Grandpa
      english: Put it down and come inside.
      korean: 그건 내려놓고 어서 들어오너라.
    - id: s-1035-07
      speaker: Grandpa
      english: Your grandma is in the kitchen.
      korean: 할머니는 부엌에 계신다.

- id: d-1036
  level: A1
  topic: Greetings
  title: Hello on the mountain
  voices: { Hiker: female, Chul: male }
  sentences:
    - id: s-1036-00
      speaker: Hiker
      english: Morning! Beautiful day!
      korean: 안녕하세요! 날씨 좋네요!
      notes:
        - phrase: Morning
          meaning: 안녕하세요
          explanation: 가볍게 스치며 인사할 때는 Good을 자주 빼요.
    - id: s-1036-01
      speaker: Chul
      english: It sure is. Is the top far?
      korean: 정말 그러네요. 정상은 먼가요?
    - id: s-1036-02
      speaker: Hiker
      english: No, you're almost there.
      korean: 아니요, 거의 다 오셨어요.
      notes:
        - phrase: almost there
          meaning: 거의 다 온
          explanation: 목적지뿐 아니라 일이 거의 끝나 갈 때도 써요.
    - id: s-1036-03
      speaker: Chul
      english: Good. Enjoy your hike!
      korean: 다행이네요. 즐겁게 산행하세요!

- id: d-1037
  level: A1
  topic: Greetings
  title: The man in the photo
  voices: { Elena: female, Hoon: male }
  sentences:
    - id: s-1037-00
      speaker: Elena
      english: Hi, I'm Elena. I sit here.
      korean: 안녕하세요, 엘레나예요. 제 자리가 여기예요.
    - id: s-1037-01
      speaker: Hoon
      english: Hi, I'm Hoon. So we share this desk.
      korean: 안녕하세요, 훈이에요. 그럼 이 책상을 같이 쓰는군요.
      notes:
        - phrase: share
          meaning: 같이 쓰다
          explanation: 음식을 나눌 때도, 방이나 책상을 함께 쓸 때도 써요.
    - id: s-1037-02
      speaker: Elena
      english: Yes. Is that your family?
      korean: 네. 사진 속 분들은 가족이에요?
    - id: s-1037-03
      speaker: Hoon
      english: Yes, that's my wife and our girls.
      korean: 네, 아내랑 딸들이에요.
    - id: s-1037-04
      speaker: Elena
      english: They're so cute. Are they twins?
      korean: 정말 귀엽네요. 쌍둥이예요?
      notes:
        - phrase: twins
          meaning: 쌍둥이
          explanation: 둘을 함께 말하면 twins, 그중 한 명은 a twin이에요.
    - id: s-1037-05
      speaker: Hoon
      english: Yes, they're four. Do you have kids?
      korean: 네, 네 살이에요. 아이 있으세요?
      notes:
        - phrase: kids
          meaning: 아이들
          explanation: 일상 대화에서는 children보다 많이 써요. 몇 명인지 몰라도 복수로 물어요.
    - id: s-1037-06
      speaker: Elena
      english: No, but I have three cats.
      korean: 아니요, 대신 고양이가 세 마리 있어요.
    - id: s-1037-07
      speaker: Hoon
      english: My girls love cats.
      korean: 우리 딸들이 고양이를 정말 좋아해요.
    - id: s-1037-08
      speaker: Elena
      english: And who's the man with long hair?
      korean: 그런데 이 머리 긴 남자는 누구예요?
      notes:
        - phrase: with long hair
          meaning: 머리가 긴
          explanation: 사람 뒤에 with를 붙여 외모의 특징을 말해요.
    - id: s-1037-09
      speaker: Hoon
      english: That's me.
      korean: 저예요.
    - id: s-1037-10
      speaker: Elena
      english: No way! Really?
      korean: 설마요! 정말요?
    - id: s-1037-11
      speaker: Hoon
      english: Yes. The short hair is new.
      korean: 네. 짧은 머리는 최근에 한 거예요.
    - id: s-1037-12
      speaker: Hoon
      english: It's for this job.
      korean: 이 직장 때문에요.
    - id: s-1037-13
      speaker: Elena
      english: Oh, long hair is fine here.
      korean: 아, 여기는 긴 머리도 괜찮아요.
    - id: s-1037-14
      speaker: Hoon
      english: That's good to know.
      korean: 알게 돼서 다행이네요.
      notes:
        - phrase: good to know
          meaning: 알아 두면 좋은
          explanation: 쓸모 있는 정보를 들었을 때 하는 맞장구예요.
    - id: s-1037-15
      speaker: Elena
      english: Come on, let's meet the others.
      korean: 자, 다른 사람들한테도 인사하러 가요.
